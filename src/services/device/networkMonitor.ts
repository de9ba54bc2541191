import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from './types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability test polls a third party, and a server on the LAN needs no internet.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
