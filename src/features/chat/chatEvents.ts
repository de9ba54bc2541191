import type { Conversation, Message } from '@/src/services/api/generated';
import type { SessionProcess } from '@/src/store/types';
import { createCoalescedCall } from '@/src/utils/timers';
import { resyncRequested } from '../connection/connectionSlice';
import { refreshTags } from '../connection/invalidation';
import { entrySent } from '../outbox/outboxSlice';
import { fetchConversation, fetchConversationList, type ConversationKey } from './chatFetching';
import { conversationsFetched, messagesReceived, readMarkMoved } from './chatSlice';

const READER_REFRESH_DELAY_MS = 500;

/** Feeds socket events and outbox results into the chat slice, for all of the user's orgs. */
export const startChatEvents: SessionProcess = (context) => {
  const { dispatch, getState, startListening, addCleanup } = context;
  const { realtime, session } = context.services;
  const userId = session.credentials?.userId ?? '';
  const readerRefresh = createCoalescedCall(
    () => void dispatch(refreshTags(['read-marks'])),
    READER_REFRESH_DELAY_MS,
  );

  function refreshConversation(key: ConversationKey): void {
    // The list request records its own failure, and is repeated on the next connect.
    dispatch(fetchConversation(key)).catch(() => dispatch(fetchConversationList(key.orgId)));
  }

  function receiveMessage(message: Message): void {
    const { conversationId, orgId } = message;
    dispatch(messagesReceived({ conversationId, messages: [message], userId }));
    if (!getState().chat.conversations[conversationId]) {
      refreshConversation({ id: conversationId, orgId });
    }
    if (message.attachment || message.isRecalled) void dispatch(refreshTags(['messages']));
  }

  addCleanup(readerRefresh.cancel);
  addCleanup(realtime.subscribe('message:new', receiveMessage));
  addCleanup(realtime.subscribe('message:updated', receiveMessage));
  addCleanup(
    realtime.subscribe('read:mark', (readMark) => {
      if (readMark.userId === userId) {
        dispatch(readMarkMoved({ ...readMark, isAcknowledged: true }));
      } else {
        readerRefresh.schedule();
      }
    }),
  );
  addCleanup(
    realtime.subscribe('resource:changed', ({ orgId, resource, id }) => {
      if (resource === 'conversations' && orgId) refreshConversation({ id, orgId });
      if (resource !== 'members') return;

      Object.values(getState().chat.conversations)
        .filter(({ title, peers }) => title === null && peers.some((peer) => peer.id === id))
        .forEach(refreshConversation);
    }),
  );

  startListening({
    actionCreator: entrySent,
    effect({ payload: { entry, response } }) {
      if (!response) return;
      if (entry.change.resource === 'messages') receiveMessage(response as Message);
      if (entry.change.resource === 'conversations') {
        dispatch(conversationsFetched([response as Conversation]));
      }
    },
  });
  startListening({
    predicate: (action, state, previousState) =>
      resyncRequested.match(action) || state.orgs.orgs !== previousState.orgs.orgs,
    effect(action) {
      const { orgs, chat } = getState();
      for (const { id } of orgs.orgs ?? []) {
        if (resyncRequested.match(action) || !chat.listResults[id]) {
          void dispatch(fetchConversationList(id));
        }
      }
    },
  });
};
