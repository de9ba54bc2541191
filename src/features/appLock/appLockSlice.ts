import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '@/src/store/types';

export interface LockSettings {
  usesBiometrics: boolean;
  /** How long the app may stay in the background before it locks. */
  timeoutSeconds: number;
}

export interface AppLockState {
  /** Null while the lock is off. */
  settings: LockSettings | null;
  isLocked: boolean;
  /** No PIN is checked before this time, in epoch milliseconds. */
  retryAtMs: number;
  /** True while the camera or a picker that the app opened is in front. */
  isSystemActivityOpen: boolean;
}

const initialState: AppLockState = {
  settings: null,
  isLocked: false,
  retryAtMs: 0,
  isSystemActivityOpen: false,
};

export const {
  reducer: appLockReducer,
  actions: { appLockChanged },
} = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLockChanged(state, { payload }: PayloadAction<Partial<AppLockState>>) {
      Object.assign(state, payload);
    },
  },
});

/** Runs something that sends the app to the background on Android without the user leaving it. */
export function runSystemActivity<Result>(
  openActivity: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch) => {
    dispatch(appLockChanged({ isSystemActivityOpen: true }));
    return openActivity().finally(() => dispatch(appLockChanged({ isSystemActivityOpen: false })));
  };
}
