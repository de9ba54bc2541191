import { api, type FileItem, type FileVersionDetail } from '@/src/services/api/generated';
import type { AppThunk, SessionProcess } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { entrySent } from '../outbox/outboxSlice';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { PendingChange } from '../outbox/types';
import type { LocalFileDetail, LocalFileItem } from './fileRules';
import { FILE_RESOURCE, hasEndpoint } from './pendingFiles';

function describeContentChange(recordId: string, fields: Partial<LocalFileDetail>): PendingChange {
  const updatedAt = new Date().toISOString();
  return {
    resource: FILE_RESOURCE,
    recordId,
    type: 'update',
    fields: { ...fields, updatedAt, replacedVersion: null },
  };
}

/** `item` is the file as the editor opened it. */
export function saveFileText(item: LocalFileItem, text: string): AppThunk<Promise<WriteOutcome>> {
  const editSession = item.editSession ?? {
    editSessionId: generateId(),
    baseVersion: item.version,
  };
  return submitWrite(
    api.endpoints.saveFileText,
    { orgId: item.orgId, fileItemId: item.id, body: { ...editSession, text } },
    {
      summary: { titleKey: 'files.changes.save', text: item.name, hasBodyText: true },
      change: describeContentChange(item.id, { editSession }),
    },
  );
}

export function restoreFileVersion(
  item: FileItem,
  { version, content }: FileVersionDetail,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.restoreFileVersion,
    { orgId: item.orgId, fileItemId: item.id, version },
    {
      summary: { titleKey: 'files.changes.restoreVersion', text: item.name },
      change: describeContentChange(item.id, { content, editSession: null }),
    },
  );
}

/** Fetches a file once its text is sent, so that the offline copy is current with no screen open. */
export const startSavedFileCaching: SessionProcess = ({ dispatch, startListening }) => {
  startListening({
    actionCreator: entrySent,
    effect({ payload: { entry } }) {
      const { orgId, change, summary } = entry;
      const changesText = summary.hasBodyText || hasEndpoint(entry, 'restoreFileVersion');
      if (!orgId || change.resource !== FILE_RESOURCE || !changesText) return;

      const args = { orgId, fileItemId: change.recordId };
      void dispatch(api.util.prefetch('getFileItem', args, { force: true }));
    },
  });
};
