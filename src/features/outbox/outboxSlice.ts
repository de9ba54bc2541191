import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { RootState } from '@/src/store/types';
import type { OutboxEntry } from './types';

export interface OutboxState extends EntityState<OutboxEntry, string> {
  /** The uploaded fraction of each file that is being sent, by attachment id. */
  uploadProgress: Record<string, number>;
}

const adapter = createEntityAdapter<OutboxEntry>({
  sortComparer: (first, second) => first.position - second.position,
});
const initialState: OutboxState = adapter.getInitialState({ uploadProgress: {} });

export const {
  reducer: outboxReducer,
  actions: { entriesSaved, entryRemoved, entrySent, uploadProgressed },
} = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesSaved: (state, action: PayloadAction<OutboxEntry[]>) => adapter.setMany(state, action),
    entryRemoved: (state, action: PayloadAction<string>) => adapter.removeOne(state, action),
    /** `response` is the record that the server returned, or null. */
    entrySent(state, { payload }: PayloadAction<{ entry: OutboxEntry; response: unknown }>) {
      adapter.updateOne(state, { id: payload.entry.id, changes: { status: 'sent', error: null } });
    },
    uploadProgressed(state, { payload }: PayloadAction<{ id: string; fraction: number | null }>) {
      if (payload.fraction === null) delete state.uploadProgress[payload.id];
      else state.uploadProgress[payload.id] = payload.fraction;
    },
  },
});

export const { selectAll: selectOutboxEntries } = adapter.getSelectors(
  (state: RootState) => state.outbox,
);

export function selectOutboxEntry(state: RootState, entryId: string): OutboxEntry | undefined {
  return state.outbox.entities[entryId];
}

export const selectUnsentEntries = createSelector([selectOutboxEntries], (entries) =>
  entries.filter((entry) => entry.status !== 'sent'),
);
