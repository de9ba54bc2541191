import { isRefusal } from '@/src/services/api/apiError';
import { buildRequest, getEndpointTags, type Endpoint } from '@/src/services/api/endpoints';
import type { AppThunk, RootState } from '@/src/store/types';
import { waitForState } from '@/src/store/waitForState';
import { selectIsOnline } from '../connection/connectionSlice';
import { hasPendingPrerequisite } from './outboxRules';
import { selectOutboxEntry, selectUnsentEntries } from './outboxSlice';
import { discardEntry, enqueueEntry } from './outboxStorage';
import type { NewOutboxEntry } from './types';

export type WriteOutcome = 'sent' | 'queued';

interface WriteOptions extends Pick<NewOutboxEntry, 'summary' | 'change' | 'prerequisiteIds'> {
  /** Defaults to the record's id. A child record uses its parent's, so that it is sent after it. */
  orderingKey?: string;
}

/** False once the entry is answered, or when an upload, a failure or a prerequisite delays it. */
function isAnswerImminent(state: RootState, entryId: string): boolean {
  const unsentEntries = selectUnsentEntries(state);
  const orderingKey = unsentEntries.find((entry) => entry.id === entryId)?.orderingKey;
  if (!orderingKey || !selectIsOnline(state)) return false;

  return unsentEntries
    .filter((entry) => entry.orderingKey === orderingKey)
    .every(
      (entry) =>
        entry.error === null &&
        entry.uploads.length === 0 &&
        !hasPendingPrerequisite(entry, unsentEntries),
    );
}

/**
 * Sends a write through the outbox, after any staged files that it references. Online it waits for
 * the answer and rejects with a refusal, so that a form can show it. Otherwise the write stays queued.
 */
export function submitWrite<Args extends object>(
  endpoint: Endpoint<Args, unknown>,
  args: NoInfer<Args>,
  { summary, change, prerequisiteIds, orderingKey = change.recordId }: WriteOptions,
): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, getState) => {
    const { name } = endpoint;
    const { entryId, isMerged } = await dispatch(
      enqueueEntry({
        orgId: 'orgId' in args ? String(args.orgId) : null,
        orderingKey,
        prerequisiteIds,
        summary,
        change,
        operation: {
          type: 'http',
          endpointName: name,
          request: buildRequest(name, args),
          tags: getEndpointTags(name),
        },
      }),
    );
    await dispatch(waitForState((state) => !isAnswerImminent(state, entryId)));

    const entry = selectOutboxEntry(getState(), entryId);
    if (!entry || entry.status === 'sent') return 'sent';
    if (!entry.error || !isRefusal(entry.error)) return 'queued';

    // The caller still has this write's content, but not that of an earlier one merged into it.
    if (!isMerged) await dispatch(discardEntry(entry));
    throw entry.error;
  };
}
