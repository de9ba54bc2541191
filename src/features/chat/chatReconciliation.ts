import { isRefusal, toApiError } from '@/src/services/api/apiError';
import type { AppThunk, RootState, SessionProcess } from '@/src/store/types';
import { waitForTimeout } from '@/src/utils/timers';
import { selectIsOnline } from '../connection/connectionSlice';
import { catchUpTimeline, fetchConversation } from './chatFetching';
import { readMarkMoved } from './chatSlice';
import type { LocalConversation } from './conversationRules';

const STEP_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 3000;

function sendReadMark({ id, lastReadSequenceNumber }: LocalConversation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    const request = { conversationId: id, sequenceNumber: lastReadSequenceNumber };
    const { userId } = await realtime.emitEvent('read:mark', request);
    dispatch(readMarkMoved({ ...request, userId, isAcknowledged: true }));
  };
}

/** The request that brings the conversation closest to agreeing with the server, if any is due. */
function findNextStep(
  state: RootState,
  conversation: LocalConversation,
): AppThunk<Promise<void>> | null {
  const timeline = state.chat.timelines[conversation.id];
  if (timeline && timeline.revision < conversation.revision) {
    return catchUpTimeline(conversation, timeline.revision);
  }
  if (conversation.hasUnsentReadMark) return sendReadMark(conversation);
  if (conversation.isStale) return fetchConversation(conversation);
  return null;
}

/** Closes revision gaps, sends read marks and refetches stale counts, one request per conversation. */
export const startChatReconciliation: SessionProcess = ({
  dispatch,
  getState,
  startListening,
  services,
}) => {
  const busyIds = new Set<string>();

  async function runStep(
    conversation: LocalConversation,
    step: AppThunk<Promise<void>>,
  ): Promise<void> {
    busyIds.add(conversation.id);
    // After a failure the state still asks for the step, so it is tried again.
    const delayMs = await dispatch(step)
      .catch(async (error: unknown) => {
        if (isRefusal(toApiError(error))) await dispatch(fetchConversation(conversation));
        throw error;
      })
      .then(
        () => STEP_INTERVAL_MS,
        () => RETRY_DELAY_MS,
      );
    await waitForTimeout(delayMs);
    busyIds.delete(conversation.id);
    reconcileConversations();
  }

  function reconcileConversations(): void {
    const state = getState();
    if (services.signal.aborted || !selectIsOnline(state)) return;

    for (const conversation of Object.values(state.chat.conversations)) {
      const step = busyIds.has(conversation.id) ? null : findNextStep(state, conversation);
      if (step) void runStep(conversation, step);
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      state.chat !== previousState.chat || state.connection !== previousState.connection,
    effect: reconcileConversations,
  });
};
