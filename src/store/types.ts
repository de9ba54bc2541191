import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppLockState } from '@/src/features/appLock/appLockSlice';
import type { ChatState } from '@/src/features/chat/chatSlice';
import type { DraftsState } from '@/src/features/chat/draftsSlice';
import type { ConnectionState } from '@/src/features/connection/connectionSlice';
import type { OrgsState } from '@/src/features/orgs/orgsSlice';
import type { OutboxState } from '@/src/features/outbox/outboxSlice';
import type { PreferencesState } from '@/src/features/preferences/preferencesSlice';
import type { ProfileState } from '@/src/features/profile/profileSlice';
import type { RecentSearchesState } from '@/src/features/search/recentSearchesSlice';
import type { api } from '@/src/services/api/generated';
import type { SessionServices } from '@/src/services/sessionServices';

export type RootState = {
  api: ReturnType<typeof api.reducer>;
  appLock: AppLockState;
  preferences: PreferencesState;
  profile: ProfileState;
  orgs: OrgsState;
  drafts: DraftsState;
  recentSearches: RecentSearchesState;
  connection: ConnectionState;
  outbox: OutboxState;
  chat: ChatState;
};

export type AppDispatch = ThunkDispatch<RootState, SessionServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  SessionServices,
  UnknownAction
>;

export interface ProcessContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: TypedStartListening<RootState, AppDispatch, SessionServices>;
  services: SessionServices;
  /** Registers a callback for the end of the session. Listeners are removed without it. */
  addCleanup: (cleanup: () => void) => void;
}

/** Background work that runs while a user is signed in. The first screen waits for its promise. */
export type SessionProcess = (context: ProcessContext) => void | Promise<void>;
