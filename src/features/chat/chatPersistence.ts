import type { SessionProcess } from '@/src/store/types';
import { createCoalescedCall } from '@/src/utils/timers';
import { chatRestored } from './chatSlice';
import type { LocalConversation } from './conversationRules';
import type { Timeline } from './timeline';

const KEY_PREFIX = 'conversations/';
const STORED_MESSAGE_COUNT = 60;
const WRITE_DELAY_MS = 250;

interface ConversationRow {
  conversation: LocalConversation;
  timeline?: Timeline;
}

function serializeRow(conversation: LocalConversation, timeline: Timeline | undefined): string {
  const boundedTimeline = timeline && {
    ...timeline,
    messages: timeline.messages.slice(-STORED_MESSAGE_COUNT),
  };
  return JSON.stringify({ conversation, timeline: boundedTimeline } satisfies ConversationRow);
}

/** Keeps one storage row per conversation, holding its summary and newest loaded messages. */
export const startChatPersistence: SessionProcess = async (context) => {
  const { dispatch, getState, startListening, addCleanup } = context;
  const { storage, device } = context.services;
  dispatch(chatRestored(await storage.readRows<ConversationRow>(KEY_PREFIX)));
  let storedChat = getState().chat;

  const write = createCoalescedCall(() => {
    const { chat } = getState();
    for (const id of Object.keys({ ...storedChat.conversations, ...chat.conversations })) {
      const conversation = chat.conversations[id];
      const timeline = chat.timelines[id];
      if (conversation === storedChat.conversations[id] && timeline === storedChat.timelines[id]) {
        continue;
      }

      const operation = conversation
        ? storage.setItem(KEY_PREFIX + id, serializeRow(conversation, timeline))
        : storage.removeItem(KEY_PREFIX + id);
      operation.catch(device.crashReporter.reportError);
    }
    storedChat = chat;
  }, WRITE_DELAY_MS);

  addCleanup(write.cancel);
  startListening({
    predicate: (_action, state, previousState) => state.chat !== previousState.chat,
    effect: write.schedule,
  });
};
