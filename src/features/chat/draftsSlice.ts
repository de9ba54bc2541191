import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UserSummary } from '@/src/services/api/generated';
import { conversationRemoved } from './chatSlice';

export interface Draft {
  text: string;
  /** People chosen in the mention picker. One counts only while "@name" is still in the text. */
  mentions: UserSummary[];
}

export interface DraftsState {
  byConversationId: Record<string, Draft>;
}

const initialState: DraftsState = { byConversationId: {} };

export const {
  reducer: draftsReducer,
  actions: { draftChanged },
} = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ conversationId: string; draft: Draft }>) {
      if (payload.draft.text === '') delete state.byConversationId[payload.conversationId];
      else state.byConversationId[payload.conversationId] = payload.draft;
    },
  },
  extraReducers(builder) {
    builder.addCase(conversationRemoved, (state, { payload }) => {
      delete state.byConversationId[payload];
    });
  },
});
