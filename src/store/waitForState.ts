import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState } from './types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

export function waitForState(predicate: (state: RootState) => boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      if (predicate(getState())) return resolve();

      dispatch(
        addAppListener({
          predicate: (_action, state) => predicate(state),
          effect(_action, listenerApi) {
            listenerApi.unsubscribe();
            resolve();
          },
        }),
      );
    });
}
