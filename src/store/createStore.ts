import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';
import { appLockReducer } from '@/src/features/appLock/appLockSlice';
import { chatReducer } from '@/src/features/chat/chatSlice';
import { draftsReducer } from '@/src/features/chat/draftsSlice';
import { connectionReducer } from '@/src/features/connection/connectionSlice';
import { orgsReducer } from '@/src/features/orgs/orgsSlice';
import { outboxReducer } from '@/src/features/outbox/outboxSlice';
import { preferencesReducer } from '@/src/features/preferences/preferencesSlice';
import { profileReducer } from '@/src/features/profile/profileSlice';
import { recentSearchesReducer } from '@/src/features/search/recentSearchesSlice';
import { api } from '@/src/services/api/generated';
import type { SessionServices } from '@/src/services/sessionServices';
import type { AppDispatch, ProcessContext, RootState } from './types';

/** Raise it, and pass `migrate` below, when a persisted slice changes shape. */
const PERSISTED_STATE_VERSION = 1;

function persistSlice<State>(
  key: string,
  storage: Storage,
  reducer: Reducer<State>,
): ReturnType<typeof persistReducer<State>> {
  // With a timeout, a slow read would be abandoned and the stored state overwritten.
  return persistReducer({ key, storage, version: PERSISTED_STATE_VERSION, timeout: 0 }, reducer);
}

/** Creates the store of one session and resolves once its persisted slices are loaded. */
export async function createStore(
  services: SessionServices,
): Promise<{ store: Store; context: ProcessContext }> {
  const { storage, device, signal } = services;
  const reducer = {
    api: api.reducer,
    preferences: persistSlice('preferences', AsyncStorage, preferencesReducer),
    profile: persistSlice('profile', storage, profileReducer),
    orgs: persistSlice('orgs', storage, orgsReducer),
    drafts: persistSlice('drafts', storage, draftsReducer),
    recentSearches: persistSlice('recentSearches', storage, recentSearchesReducer),
    appLock: appLockReducer,
    connection: connectionReducer,
    outbox: outboxReducer,
    chat: chatReducer,
  };
  const listeners = createListenerMiddleware({
    extra: services,
    onError: device.crashReporter.reportError,
  });
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which is slow with long chats.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));

  const cleanups: (() => void)[] = [listeners.clearListeners];
  signal.addEventListener('abort', () => cleanups.forEach((runCleanup) => runCleanup()));

  const context: ProcessContext = {
    dispatch: store.dispatch,
    getState: store.getState,
    startListening: listeners.startListening.withTypes<RootState, AppDispatch, SessionServices>(),
    services,
    addCleanup: (cleanup) => void cleanups.push(cleanup),
  };
  return { store, context };
}
