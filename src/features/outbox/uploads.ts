import type { Attachment } from '@/src/services/api/generated';
import { sendHttpRequest } from '@/src/services/api/httpRequest';
import type { AppThunk } from '@/src/store/types';
import { uploadProgressed } from './outboxSlice';

const BASE_TIMEOUT_MS = 60_000;
const MIN_BYTES_PER_MS = 20;

/** Uploads a staged file and deletes the local copy. Does nothing for a file uploaded before. */
export function uploadStagedFile(
  attachment: Attachment,
  orgId: string | null,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, httpClient, stagedFiles }) => {
    const { id, url, name, mime, size, isPhoto } = attachment;
    const uri = stagedFiles.findLocalUri(url);
    if (!uri) return;

    const form = new FormData();
    form.append('id', id);
    if (orgId) form.append('orgId', orgId);
    form.append('fileName', name);
    form.append('keepOriginal', String(!isPhoto));
    await device.fileStore.appendFilePart(form, { uri, mime });

    try {
      dispatch(uploadProgressed({ id, fraction: 0 }));
      await sendHttpRequest(
        httpClient,
        { url: '/files', method: 'POST', body: form },
        {
          idempotencyKey: id,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: BASE_TIMEOUT_MS + Math.round(size / MIN_BYTES_PER_MS),
          signal,
          onUploadProgress: ({ progress = 0 }) =>
            dispatch(uploadProgressed({ id, fraction: progress })),
        },
      );
      await stagedFiles.removeFile(attachment);
    } finally {
      dispatch(uploadProgressed({ id, fraction: null }));
    }
  };
}
