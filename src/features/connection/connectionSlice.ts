import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/src/store/types';

export interface ConnectionState {
  /** Follows the socket. `connecting` lasts only until the first attempt ends. */
  status: 'connecting' | 'online' | 'offline';
  isAppActive: boolean;
}

const initialState: ConnectionState = { status: 'connecting', isAppActive: true };

/** Dispatched on every connect and foreground, since events may have been missed before. */
export const resyncRequested = createAction('connection/resyncRequested');

/** The payload is the problem code with which the server refused the token. */
export const tokenRefused = createAction<string>('connection/tokenRefused');

export const {
  reducer: connectionReducer,
  actions: { connectionChanged },
} = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
  },
});

export function selectIsOnline(state: RootState): boolean {
  return state.connection.status === 'online';
}

export function selectIsOffline(state: RootState): boolean {
  return state.connection.status === 'offline';
}
