import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from './types';

/** Replaces NetInfo's default probe, a Google host. Call it before the first subscription. */
export function configureNetworkProbe(apiBaseUrl: string) {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
}

export function subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  // Both fields are null until they are known, which counts as online.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
