import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo's own probe, like Android's, asks Google. What matters is whether our backend answers.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: async response => response.ok,
  });
  // iOS sends no network events to a suspended app, and suspension fails a probe in flight.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });
  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also emits for details such as signal strength.
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
