import type { OutboxEntry } from './types';

/** `outboxEntry` is the record's unsent write; a failed one when there are several. */
export type PendingRecord<Item> = Item & { outboxEntry?: OutboxEntry };

/**
 * Applies the unsent creates, updates and deletes of `resource` to `records`. Created records come
 * last, so the caller filters and sorts the result. Untouched records keep their identity.
 */
export function applyPendingChanges<Item extends { id: string }>(
  records: Item[],
  entries: OutboxEntry[],
  resource: string,
): PendingRecord<Item>[] {
  const resourceEntries = entries.filter((entry) => entry.change.resource === resource);
  if (resourceEntries.length === 0) return records;

  const recordsById = new Map<string, PendingRecord<Item>>(
    records.map((record) => [record.id, record]),
  );
  for (const entry of resourceEntries) {
    const { type, recordId, fields } = entry.change;
    const record = recordsById.get(recordId);
    const unsentEntry = entry.status === 'sent' ? undefined : entry;
    const outboxEntry = record?.outboxEntry?.status === 'failed' ? record.outboxEntry : unsentEntry;

    if (type === 'delete') recordsById.delete(recordId);
    if (type === 'update' && record) {
      recordsById.set(recordId, { ...record, ...fields, outboxEntry });
    }
    if (type === 'create' && !record) {
      recordsById.set(recordId, { ...(fields as Item), outboxEntry });
    }
  }
  return [...recordsById.values()];
}
