import { toApiError } from '@/src/services/api/apiError';
import { sendHttpRequest } from '@/src/services/api/httpRequest';
import type { AppThunk, SessionProcess } from '@/src/store/types';
import { waitForTimeout } from '@/src/utils/timers';
import { selectIsOnline } from '../connection/connectionSlice';
import { refreshTags } from '../connection/invalidation';
import { findSendableEntries, getRetryDelayMs, recordFailure } from './outboxRules';
import { entryRemoved, entrySent, selectOutboxEntries, selectOutboxEntry } from './outboxSlice';
import { OUTBOX_KEY_PREFIX, restoreOutbox, saveEntry } from './outboxStorage';
import type { OutboxEntry } from './types';
import { uploadStagedFile } from './uploads';

function transmitEntry(entry: OutboxEntry, signal: AbortSignal): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { httpClient, realtime }) => {
    const { id, orgId, operation, uploads } = entry;
    await dispatch(saveEntry({ ...entry, mayBeApplied: true }));
    for (const upload of uploads) await dispatch(uploadStagedFile(upload, orgId, signal));
    if (signal.aborted) throw new Error(`Outbox entry ${id} was aborted`);

    if (operation.type === 'http') {
      return sendHttpRequest(httpClient, operation.request, { idempotencyKey: id, signal });
    }
    return (await realtime.emitEvent('message:send', operation.request)).message;
  };
}

function completeEntry(entry: OutboxEntry, response: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(entrySent({ entry, response }));
    await storage.removeItem(OUTBOX_KEY_PREFIX + entry.id);
    // The entry's change stays on screen until the refetched lists contain it.
    if (entry.operation.type === 'http') await dispatch(refreshTags(entry.operation.tags));
    dispatch(entryRemoved(entry.id));
  };
}

function handleFailure(entryId: string, error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectOutboxEntry(getState(), entryId);
    if (!entry) return;

    const isOnline = selectIsOnline(getState());
    const failedEntry = recordFailure(entry, toApiError(error), isOnline);
    await dispatch(saveEntry(failedEntry));
    if (isOnline && failedEntry.status === 'pending') {
      await waitForTimeout(getRetryDelayMs(failedEntry));
    }
  };
}

/** Sends whatever is sendable each time the outbox or the connection changes. */
export const startOutbox: SessionProcess = async (context) => {
  const { dispatch, getState, startListening, services, addCleanup } = context;
  const { reportError } = services.device.crashReporter;
  const runningAttempts = new Map<string, AbortController>();

  async function runAttempt(entry: OutboxEntry): Promise<void> {
    const controller = new AbortController();
    runningAttempts.set(entry.id, controller);
    await dispatch(transmitEntry(entry, controller.signal))
      .then(
        (response) => dispatch(completeEntry(entry, response)),
        (error: unknown) => dispatch(handleFailure(entry.id, error)),
      )
      .catch(reportError);
    runningAttempts.delete(entry.id);
    reconcileAttempts();
  }

  function reconcileAttempts(): void {
    const { aborted: hasSessionEnded } = services.signal;
    for (const [entryId, controller] of runningAttempts) {
      if (hasSessionEnded || !selectOutboxEntry(getState(), entryId)) controller.abort();
    }
    if (hasSessionEnded || !selectIsOnline(getState())) return;

    for (const entry of findSendableEntries(selectOutboxEntries(getState()))) {
      if (!runningAttempts.has(entry.id)) void runAttempt(entry);
    }
  }

  await dispatch(restoreOutbox());
  addCleanup(reconcileAttempts);
  startListening({
    predicate: (_action, state, previousState) =>
      state.outbox.entities !== previousState.outbox.entities ||
      state.connection !== previousState.connection,
    effect: reconcileAttempts,
  });
};
