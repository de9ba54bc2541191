import type { FileItem, TrashedFileItem } from '@/src/services/api/generated';
import { findBodyText } from '../outbox/outboxRules';
import { applyPendingChanges, type PendingRecord } from '../outbox/pendingChanges';
import type { OutboxEntry, PendingChange } from '../outbox/types';
import type { LocalFileDetail, LocalFileItem } from './fileRules';

export const FILE_RESOURCE = 'fileItems';

export function hasEndpoint({ operation }: OutboxEntry, endpointName: string): boolean {
  return operation.type === 'http' && operation.endpointName === endpointName;
}

/** True for the entry of a picked file, as opposed to a text that contains picked images. */
export function isUploadEntry({ uploads, summary }: OutboxEntry): boolean {
  return uploads.length > 0 && !summary.hasBodyText;
}

function replaceChangeType(entry: OutboxEntry, type: PendingChange['type']): OutboxEntry {
  return { ...entry, change: { ...entry.change, type } };
}

/** A move carries the whole item, so that it also appears in its destination. */
export function applyDirectoryChanges(
  items: FileItem[],
  entries: OutboxEntry[],
  parentId: string | null,
): LocalFileItem[] {
  const expandedEntries = entries.flatMap((entry) => {
    const { type, fields = {} } = entry.change;
    const isMove = type === 'update' && 'parentId' in fields;
    return isMove ? [replaceChangeType(entry, 'create'), entry] : entry;
  });
  return applyPendingChanges(items, expandedEntries, FILE_RESOURCE).filter(
    (item) => item.parentId === parentId,
  );
}

/** For the trash, a deletion adds an item and a restoration removes one. */
export function applyTrashChanges(
  items: TrashedFileItem[],
  entries: OutboxEntry[],
): PendingRecord<TrashedFileItem>[] {
  const trashEntries = entries.flatMap((entry) => {
    if (hasEndpoint(entry, 'deleteFileItem')) return replaceChangeType(entry, 'create');
    return hasEndpoint(entry, 'restoreFileItem') ? replaceChangeType(entry, 'delete') : [];
  });
  return [...applyPendingChanges(items, trashEntries, FILE_RESOURCE)].sort((first, second) =>
    second.deletedAt.localeCompare(first.deletedAt),
  );
}

/** Unsent text is stored only in its request, not in the entry's `change`. */
export function applyUnsentText(item: LocalFileDetail, entries: OutboxEntry[]): LocalFileDetail {
  const text = entries
    .filter(({ change }) => change.recordId === item.id)
    .map(findBodyText)
    .findLast((bodyText) => bodyText !== undefined);
  if (!item.editSession || text === undefined) return item;
  return { ...item, content: { status: 'editable', text } };
}
