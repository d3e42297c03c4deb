import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../src/services/device';

export function createNetwork(serverUrl: string): Network {
  // The library's default probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
