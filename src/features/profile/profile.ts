import { createSelector } from '@reduxjs/toolkit';
import {
  api,
  type UpdateProfileApiArg,
  type User,
  type UserSummary,
} from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import type { AppThunk, RootState } from '@/src/store/types';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import { applyPendingChanges } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

/** The signed-in user with unsent changes applied, or undefined until the profile has loaded. */
export const selectProfile = createSelector(
  [(state: RootState) => state.profile.user, selectOutboxEntries],
  (user, entries) => (user ? applyPendingChanges([user], entries, 'me')[0] : undefined),
);

export function selectCurrentUser(state: RootState): User {
  const user = selectProfile(state);
  if (!user) throw new Error('selectCurrentUser requires a loaded profile');
  return user;
}

export function useCurrentUser(): User {
  return useAppSelector(selectCurrentUser);
}

export function toUserSummary({ id, displayName, avatarUrl }: UserSummary): UserSummary {
  return { id, displayName, avatarUrl };
}

export function saveProfile(changes: UpdateProfileApiArg['body']): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) => {
    const user = selectCurrentUser(getState());
    return dispatch(
      submitWrite(
        api.endpoints.updateProfile,
        { body: changes },
        {
          summary: {
            titleKey: 'account.profile.title',
            text: changes.displayName ?? user.displayName,
          },
          change: { resource: 'me', recordId: user.id, type: 'update', fields: changes },
        },
      ),
    );
  };
}
