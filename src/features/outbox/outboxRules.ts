import { isRefusal, type ApiError } from '@/src/services/api/apiError';
import type { OutboxEntry } from './types';

const MAX_ATTEMPT_COUNT = 3;
const BASE_RETRY_DELAY_MS = 1000;

/** A prerequisite that a failed entry holds back does not count, since it may never be sent. */
export function hasPendingPrerequisite(entry: OutboxEntry, entries: OutboxEntry[]): boolean {
  const prerequisiteIds = new Set(entry.prerequisiteIds);
  if (prerequisiteIds.size === 0) return false;

  const failedKeys = entries
    .filter(({ status }) => status === 'failed')
    .map(({ orderingKey }) => orderingKey);
  return entries.some(
    ({ id, status, orderingKey }) =>
      prerequisiteIds.has(id) && status === 'pending' && !failedKeys.includes(orderingKey),
  );
}

/** The request body's `text`, for an entry whose summary has `hasBodyText`. */
export function findBodyText({ summary, operation }: OutboxEntry): string | undefined {
  const body = operation.type === 'http' ? operation.request.body : undefined;
  return summary.hasBodyText && body && 'text' in body ? String(body.text) : undefined;
}

/** The first unsent entry of each ordering key, unless it has failed. Failed messages are skipped. */
export function findSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const firstEntries = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    const isFailedMessage = entry.status === 'failed' && entry.operation.type === 'message';
    if (entry.status === 'sent' || isFailedMessage || firstEntries.has(entry.orderingKey)) continue;
    firstEntries.set(entry.orderingKey, entry);
  }
  return [...firstEntries.values()].filter(
    (entry) => entry.status === 'pending' && !hasPendingPrerequisite(entry, entries),
  );
}

export function recordFailure(entry: OutboxEntry, error: ApiError, isOnline: boolean): OutboxEntry {
  if (isRefusal(error)) return { ...entry, status: 'failed', mayBeApplied: false, error };
  // Neither time offline nor a refused token uses up an attempt.
  if (!isOnline || error.code === 'network' || error.status === 401) return { ...entry, error };

  const attemptCount = entry.attemptCount + 1;
  const status = attemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'failed';
  return { ...entry, attemptCount, status, error };
}

export function getRetryDelayMs({ attemptCount, error }: OutboxEntry): number {
  if (error?.retryAfterSeconds) return error.retryAfterSeconds * 1000;
  return BASE_RETRY_DELAY_MS * 2 ** Math.max(attemptCount, 1);
}

/** A file that is too large stays too large. */
export function canRetryEntry({ status, error }: OutboxEntry): boolean {
  return status === 'failed' && error?.status !== 413;
}

/**
 * The last entry with the ordering key of `next`. A failed save of the same record takes precedence,
 * so that the record can be corrected while writes of its child records are queued behind it.
 */
export function findMergeCandidate(
  entries: OutboxEntry[],
  next: OutboxEntry,
): OutboxEntry | undefined {
  const queue = entries.filter(({ orderingKey }) => orderingKey === next.orderingKey);
  const lastSave = queue.findLast(({ change }) => change.recordId === next.change.recordId);
  return lastSave?.status === 'failed' ? lastSave : queue.at(-1);
}

/**
 * Combines two saves of one record, or returns null when both must be sent. An edit also merges
 * into a refused create, which is how the user corrects it.
 */
export function mergeEntries(previous: OutboxEntry, next: OutboxEntry): OutboxEntry | null {
  if (previous.operation.type !== 'http' || next.operation.type !== 'http') return null;
  if (previous.mayBeApplied || previous.change.recordId !== next.change.recordId) return null;
  // The merged entry would take the earlier position, ahead of entries that it must follow.
  if (next.prerequisiteIds?.length) return null;

  const { request } = previous.operation;
  const { method = '', url, body } = next.operation.request;
  const isRepeatedSave = request.method === method && request.url === url;
  const correctsCreate =
    previous.status === 'failed' &&
    previous.change.type === 'create' &&
    url === `${request.url}/${next.change.recordId}`;
  if (!['PATCH', 'PUT'].includes(method) || !(isRepeatedSave || correctsCreate)) return null;

  return {
    ...next,
    id: previous.id,
    position: previous.position,
    prerequisiteIds: previous.prerequisiteIds,
    summary: { ...previous.summary, ...next.summary },
    operation: {
      ...previous.operation,
      request: { ...request, body: { ...request.body, ...body } },
    },
    change: { ...previous.change, fields: { ...previous.change.fields, ...next.change.fields } },
  };
}
