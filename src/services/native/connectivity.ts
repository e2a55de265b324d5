import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo's own probe, like Android's, asks Google. What matters is whether our backend answers.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: async response => response.ok,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
