import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Org } from '@/src/services/api/generated';
import type { RootState } from '@/src/store/types';

export interface OrgsState {
  /** Null until the list has loaded once. */
  orgs: Org[] | null;
  selectedOrgId: string | null;
  /** The org that the user is leaving or deleting, whose loss needs no explanation. */
  leavingOrgId?: string;
  /** An org that left the list through another user’s action, until `orgLossReported`. */
  lostOrgName?: string;
}

const initialState: OrgsState = { orgs: null, selectedOrgId: null };
const { listOrgs, createOrg, joinOrg, acceptInvitation, leaveOrg, deleteOrg } = api.endpoints;

/** Dispatched when the user is no longer a member of an org, so that its data is dropped. */
export const orgAccessLost = createAction<string>('orgs/orgAccessLost');

export const {
  reducer: orgsReducer,
  actions: { orgSelected, orgLossReported },
} = createSlice({
  name: 'orgs',
  initialState,
  reducers: {
    orgSelected(state, { payload }: PayloadAction<string>) {
      state.selectedOrgId = payload;
    },
    orgLossReported(state) {
      state.lostOrgName = undefined;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(listOrgs.matchFulfilled, (state, { payload }) => {
      const lostOrg = state.orgs?.find(({ id }) => !payload.items.some((org) => org.id === id));
      state.orgs = payload.items;
      if (!lostOrg) return;

      if (lostOrg.id !== state.leavingOrgId) state.lostOrgName = lostOrg.name;
      state.leavingOrgId = undefined;
    });
    // The socket event that refreshes the list can arrive before these requests are answered.
    builder.addMatcher(
      isAnyOf(leaveOrg.matchPending, deleteOrg.matchPending),
      (state, { meta }) => {
        state.leavingOrgId = meta.arg.originalArgs.orgId;
      },
    );
    builder.addMatcher(
      isAnyOf(createOrg.matchFulfilled, joinOrg.matchFulfilled, acceptInvitation.matchFulfilled),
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
