import { configure, refresh } from '@react-native-community/netinfo';
import type { Connectivity } from '../services/Connectivity';

export function createConnectivity(): Connectivity {
  // By default, netinfo can probe a reachability URL.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` returns the last event's state, which can be stale after a return from Settings.
    isConnected: async () => (await refresh()).isConnected !== false,
  };
}
