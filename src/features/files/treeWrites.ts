import type { TranslationKey } from '@/src/i18n';
import type { Endpoint } from '@/src/services/api/endpoints';
import {
  api,
  type Attachment,
  type CreateFileItemApiArg,
  type FileItem,
} from '@/src/services/api/generated';
import type { AppThunk, RootState } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { OutboxEntry, PendingChange } from '../outbox/types';
import { selectCurrentUser, toUserSummary } from '../profile/profile';
import type { LocalFileDetail, LocalFileItem } from './fileRules';
import { FILE_RESOURCE, isUploadEntry } from './pendingFiles';

export type FileLocation = Pick<FileItem, 'orgId' | 'parentId'>;
type FileWrite = AppThunk<Promise<WriteOutcome>>;

/**
 * Changes to the tree depend on each other, so each follows the earlier ones. An upload delays only
 * further uploads and the deletion of a folder, which may be its destination.
 */
function selectPrerequisiteIds(state: RootState, followsUploads: boolean): string[] {
  function isPrerequisite(entry: OutboxEntry): boolean {
    if (entry.change.resource !== FILE_RESOURCE || entry.status !== 'pending') return false;
    return followsUploads || !isUploadEntry(entry);
  }
  return selectOutboxEntries(state)
    .filter(isPrerequisite)
    .map((entry) => entry.id);
}

function createItem(
  { orgId, parentId }: FileLocation,
  body: CreateFileItemApiArg['body'],
  localFields: Pick<FileItem, 'name' | 'attachment'> & Partial<LocalFileDetail>,
): FileWrite {
  return (dispatch, getState) => {
    const id = generateId();
    const { name, attachment } = localFields;
    const user = selectCurrentUser(getState());
    const fields: LocalFileDetail = {
      id,
      orgId,
      parentId,
      isFolder: attachment === null,
      url: attachment?.url ?? null,
      mime: attachment?.mime ?? null,
      size: attachment?.size ?? 0,
      childCount: 0,
      version: 1,
      updatedBy: user.id,
      lastEditor: toUserSummary(user),
      updatedAt: new Date().toISOString(),
      content: null,
      replacedVersion: null,
      ...localFields,
    };

    return dispatch(
      submitWrite(
        api.endpoints.createFileItem,
        { orgId, body: { ...body, id, parentId } },
        {
          summary: { titleKey: 'files.changes.create', text: name, hasBodyText: 'text' in body },
          change: { resource: FILE_RESOURCE, recordId: id, type: 'create', fields },
          prerequisiteIds: selectPrerequisiteIds(getState(), 'url' in body),
        },
      ),
    );
  };
}

export function createFolder(location: FileLocation, name: string): FileWrite {
  return createItem(location, { name, isFolder: true }, { name, attachment: null });
}

export function addUploadedFile(location: FileLocation, attachment: Attachment): FileWrite {
  return createItem(location, { url: attachment.url }, { name: attachment.name, attachment });
}

export function createTextFile(location: FileLocation, name: string, text: string): FileWrite {
  // The server creates the upload, so this one has no id or url yet.
  const attachment: Attachment = {
    id: '',
    url: '',
    name,
    mime: 'text/plain',
    size: new TextEncoder().encode(text).length,
    width: null,
    height: null,
    isPhoto: false,
  };
  const editSession = { editSessionId: generateId(), baseVersion: 1 };
  return createItem(location, { name, text }, { name, attachment, editSession });
}

function changeItem<Args extends { orgId: string; fileItemId: string }>(
  endpoint: Endpoint<Args, unknown>,
  args: NoInfer<Args>,
  options: Pick<PendingChange, 'type' | 'fields'> & { item: FileItem; titleKey: TranslationKey },
): FileWrite {
  const { item, titleKey, type, fields } = options;
  return (dispatch, getState) =>
    dispatch(
      submitWrite(endpoint, args, {
        summary: { titleKey, text: item.name },
        change: { resource: FILE_RESOURCE, recordId: item.id, type, fields },
        prerequisiteIds: selectPrerequisiteIds(getState(), type === 'delete' && item.isFolder),
      }),
    );
}

/** What a list row needs, without the text and unsent state that a screen's copy may carry. */
function pickListFields(item: LocalFileItem & Partial<LocalFileDetail>): FileItem {
  const { content, replacedVersion, editSession, outboxEntry, ...listFields } = item;
  return listFields;
}

export function renameFileItem(item: FileItem, name: string): FileWrite {
  return changeItem(
    api.endpoints.updateFileItem,
    { orgId: item.orgId, fileItemId: item.id, body: { name } },
    { item, titleKey: 'files.rename', type: 'update', fields: { name } },
  );
}

export function moveFileItem(item: FileItem, parentId: string | null): FileWrite {
  const fields = { ...pickListFields(item), parentId };
  return changeItem(
    api.endpoints.updateFileItem,
    { orgId: item.orgId, fileItemId: item.id, body: { parentId } },
    { item, titleKey: 'files.move.action', type: 'update', fields },
  );
}

export function deleteFileItem(item: FileItem): FileWrite {
  return (dispatch, getState) => {
    const deletedBy = toUserSummary(selectCurrentUser(getState()));
    const fields = { ...pickListFields(item), deletedBy, deletedAt: new Date().toISOString() };
    return dispatch(
      changeItem(
        api.endpoints.deleteFileItem,
        { orgId: item.orgId, fileItemId: item.id },
        { item, titleKey: 'files.changes.delete', type: 'delete', fields },
      ),
    );
  };
}

export function restoreFileItem(item: FileItem): FileWrite {
  return changeItem(
    api.endpoints.restoreFileItem,
    { orgId: item.orgId, fileItemId: item.id },
    { item, titleKey: 'files.changes.restore', type: 'create', fields: pickListFields(item) },
  );
}
