import { AppState } from 'react-native';
import { toApiError } from '@/src/services/api/apiError';
import type { RealtimeStatus } from '@/src/services/realtime/realtimeClient';
import type { SessionProcess } from '@/src/store/types';
import {
  connectionChanged,
  resyncRequested,
  selectIsOnline,
  tokenRefused,
} from './connectionSlice';
import { refreshTags } from './invalidation';

export const startConnection: SessionProcess = ({ dispatch, getState, services, addCleanup }) => {
  const { realtime, device, httpClient } = services;

  function handleStatus(status: RealtimeStatus): void {
    dispatch(connectionChanged({ status: status === 'connected' ? 'online' : 'offline' }));
    if (status === 'connected') dispatch(resyncRequested());
    else if (status !== 'disconnected') dispatch(tokenRefused(status));
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (isConnected) return realtime.connect();
    // The socket would notice only at its next ping timeout.
    dispatch(connectionChanged({ status: 'offline' }));
    realtime.disconnect();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    dispatch(connectionChanged({ isAppActive: appState === 'active' }));
    if (appState !== 'active') return;
    if (selectIsOnline(getState())) dispatch(resyncRequested());
    else realtime.connect();
  });

  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    const { status, code } = toApiError(error);
    if (status === 401) dispatch(tokenRefused(code));
    if (code === 'not_a_member' || code === 'role_required') {
      void dispatch(refreshTags(['own-orgs']));
    }
    return Promise.reject(error);
  });

  addCleanup(realtime.subscribeToStatus(handleStatus));
  addCleanup(device.networkMonitor.subscribe(handleNetworkChange));
  addCleanup(() => appStateSubscription.remove());
  addCleanup(realtime.disconnect);
};
