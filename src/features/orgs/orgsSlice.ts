import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Org } from '@/src/services/api/generated';
import type { RootState } from '@/src/store/types';

export interface OrgsState {
  /** Null until the list has loaded once. */
  orgs: Org[] | null;
  selectedOrgId: string | null;
}

const initialState: OrgsState = { orgs: null, selectedOrgId: null };
const { listOrgs, createOrg, joinOrg } = api.endpoints;

/** Dispatched when the user is no longer a member of an org, so that its data is dropped. */
export const orgAccessLost = createAction<string>('orgs/orgAccessLost');

export const {
  reducer: orgsReducer,
  actions: { orgSelected },
} = createSlice({
  name: 'orgs',
  initialState,
  reducers: {
    orgSelected(state, { payload }: PayloadAction<string>) {
      state.selectedOrgId = payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(listOrgs.matchFulfilled, (state, { payload }) => {
      state.orgs = payload.items;
    });
    builder.addMatcher(
      isAnyOf(createOrg.matchFulfilled, joinOrg.matchFulfilled),
      (state, { payload }) => {
        const orgs = state.orgs ?? [];
        state.orgs = orgs.some((org) => org.id === payload.id) ? orgs : [...orgs, payload];
        state.selectedOrgId = payload.id;
      },
    );
  },
});

export function selectCurrentOrg({ orgs: { orgs, selectedOrgId } }: RootState): Org | undefined {
  return orgs?.find((org) => org.id === selectedOrgId) ?? orgs?.[0];
}
