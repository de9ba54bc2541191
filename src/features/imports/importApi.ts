import { buildRequest, getEndpointTags } from '@/src/services/api/endpoints';
import { api, type ApplyImportApiArg } from '@/src/services/api/generated';
import { sendHttpRequest } from '@/src/services/api/httpRequest';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { refreshTags } from '../connection/invalidation';

export type ImportSettings = ApplyImportApiArg['body'];

export const IMPORT_LIMITS = { maxMegabytes: 10, maxRowCount: 20_000 };
const IMPORT_TIMEOUT_MS = 300_000;
const UNCACHED = { extraOptions: { isCacheDisabled: true } };

/** A file may hold salaries, so these responses are never written to the phone's storage. */
export const importApi = api.enhanceEndpoints({
  endpoints: { getImportLayout: UNCACHED, previewImport: UNCACHED },
});

/** Needs a connection, so it is never queued. `onProgress` gets the saved fraction of the rows. */
export function applyImport(
  args: ApplyImportApiArg,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, realtime }) => {
    const endpointName = api.endpoints.applyImport.name;
    const unsubscribe = realtime.subscribe(
      'import:progress',
      ({ fileId, savedCount, totalCount }) => {
        if (fileId === args.body.fileId) onProgress(savedCount / totalCount);
      },
    );

    await sendHttpRequest(httpClient, buildRequest(endpointName, args), {
      idempotencyKey: generateId(),
      timeout: IMPORT_TIMEOUT_MS,
    }).finally(unsubscribe);
    await dispatch(refreshTags(getEndpointTags(endpointName)));
  };
}
