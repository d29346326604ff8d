import { configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';
import type { Connectivity } from '../services/Connectivity';

export function createConnectivity(): Connectivity {
  // By default, netinfo can probe a reachability URL.
  configure({ reachabilityShouldRun: () => false });
  return {
    // netinfo's `isConnected` is also false on a transport that it does not know, such as USB.
    isConnected: async () => (await refresh()).type !== NetInfoStateType.none,
  };
}
