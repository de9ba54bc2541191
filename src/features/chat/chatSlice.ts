import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/src/services/api/apiError';
import type { Conversation, Message, MessagePage } from '@/src/services/api/generated';
import { orgAccessLost } from '../orgs/orgsSlice';
import {
  applyMessageToSummary,
  applyReadMark,
  mergeFetchedConversation,
  type LocalConversation,
} from './conversationRules';
import { applyMessages, createTimeline, extendTimeline, type Timeline } from './timeline';

export interface ChatState {
  conversations: Record<string, LocalConversation>;
  timelines: Record<string, Timeline>;
  /** By org id: the outcome of the last attempt to fetch its conversations. */
  listResults: Record<string, { error: ApiError | null }>;
}

type ConversationAction<Fields = object> = PayloadAction<Fields & { conversationId: string }>;

const initialState: ChatState = { conversations: {}, timelines: {}, listResults: {} };

function deleteConversation(state: ChatState, conversationId: string): void {
  delete state.conversations[conversationId];
  delete state.timelines[conversationId];
}

/** Reads past the Immer draft, which would otherwise create a proxy for every message. */
function getTimeline(state: ChatState, conversationId: string): Timeline | undefined {
  return original(state)?.timelines[conversationId];
}

const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    chatRestored(
      state,
      { payload }: PayloadAction<{ conversation: LocalConversation; timeline?: Timeline }[]>,
    ) {
      for (const { conversation, timeline } of payload) {
        state.conversations[conversation.id] = conversation;
        if (timeline) state.timelines[conversation.id] = timeline;
      }
    },
    conversationsFetched(state, { payload }: PayloadAction<Conversation[]>) {
      for (const fetched of payload) {
        const local = original(state)?.conversations[fetched.id];
        // Someone who was removed and added again may no longer read the earlier messages.
        if (local && local.firstSequenceNumber !== fetched.firstSequenceNumber) {
          delete state.timelines[fetched.id];
        }
        state.conversations[fetched.id] = mergeFetchedConversation(local, fetched);
      }
    },
    listFetchEnded(state, { payload }: PayloadAction<{ orgId: string; error: ApiError | null }>) {
      state.listResults[payload.orgId] = { error: payload.error };
    },
    conversationRemoved(state, { payload }: PayloadAction<string>) {
      deleteConversation(state, payload);
    },
    timelineReplaced(
      state,
      { payload }: ConversationAction<{ page: MessagePage; hasNewer: boolean }>,
    ) {
      state.timelines[payload.conversationId] = createTimeline(payload.page, payload.hasNewer);
    },
    timelinesCleared(state) {
      state.timelines = {};
    },
    timelineExtended(state, { payload }: ConversationAction<{ page: MessagePage }>) {
      const timeline = getTimeline(state, payload.conversationId);
      if (timeline) {
        state.timelines[payload.conversationId] = extendTimeline(timeline, payload.page);
      }
    },
    messagesReceived(
      state,
      {
        payload,
      }: ConversationAction<{
        messages: Message[];
        userId: string;
        coveredRevisions?: { after: number; through: number };
      }>,
    ) {
      const { conversationId, messages, userId, coveredRevisions } = payload;
      const timeline = getTimeline(state, conversationId);
      if (timeline) {
        state.timelines[conversationId] = applyMessages(timeline, messages, coveredRevisions);
      }

      for (const message of messages) {
        const conversation = state.conversations[conversationId];
        if (conversation) {
          state.conversations[conversationId] = applyMessageToSummary(
            conversation,
            message,
            userId,
          );
        }
      }
    },
    readMarkMoved(
      state,
      {
        payload,
      }: ConversationAction<{ sequenceNumber: number; userId: string; isAcknowledged: boolean }>,
    ) {
      const { conversationId, sequenceNumber, isAcknowledged } = payload;
      const conversation = state.conversations[conversationId];
      if (!conversation || sequenceNumber < conversation.lastReadSequenceNumber) return;

      state.conversations[conversationId] = {
        ...applyReadMark(conversation, getTimeline(state, conversationId), payload),
        hasUnsentReadMark: !isAcknowledged,
      };
    },
  },
  extraReducers(builder) {
    builder.addCase(orgAccessLost, (state, { payload: orgId }) => {
      delete state.listResults[orgId];
      for (const conversation of Object.values(state.conversations)) {
        if (conversation.orgId === orgId) deleteConversation(state, conversation.id);
      }
    });
  },
});

export const chatReducer = chatSlice.reducer;
export const {
  chatRestored,
  conversationsFetched,
  listFetchEnded,
  conversationRemoved,
  timelineReplaced,
  timelinesCleared,
  timelineExtended,
  messagesReceived,
  readMarkMoved,
} = chatSlice.actions;
