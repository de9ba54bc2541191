import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orgAccessLost } from '../orgs/orgsSlice';

const MAX_SEARCH_COUNT = 8;

export interface RecentSearchesState {
  /** Newest first. */
  byOrgId: Record<string, string[]>;
}

const initialState: RecentSearchesState = { byOrgId: {} };

function clearOrgSearches(state: RecentSearchesState, { payload }: PayloadAction<string>): void {
  delete state.byOrgId[payload];
}

export const {
  reducer: recentSearchesReducer,
  actions: { searchUsed, recentSearchesCleared },
} = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchUsed(state, { payload }: PayloadAction<{ orgId: string; searchText: string }>) {
      const searches = new Set([payload.searchText, ...(state.byOrgId[payload.orgId] ?? [])]);
      state.byOrgId[payload.orgId] = [...searches].slice(0, MAX_SEARCH_COUNT);
    },
    recentSearchesCleared: clearOrgSearches,
  },
  extraReducers: (builder) => builder.addCase(orgAccessLost, clearOrgSearches),
});
