import { createStore } from 'zustand/vanilla';

import type { DeviceServices, Unsubscribe } from '@/services/types';

/** Tracks whether the API is reachable, and signals the moments at which to synchronize. */
export function createConnectivity(
  services: Pick<DeviceServices, 'subscribeToNetwork' | 'subscribeToForeground'>,
) {
  const state = createStore(() => ({ isOnline: true }));
  // The device also reports its initial state, which must not repeat the launch's requests.
  let isAwaitingReconnect = false;

  function setIsOnline(isOnline: boolean) {
    if (!isOnline) isAwaitingReconnect = true;
    state.setState({ isOnline });
  }

  /** Calls `listener` on foreground and on reconnect. */
  function subscribeToSyncTriggers(listener: () => void): Unsubscribe {
    const unsubscribeFromForeground = services.subscribeToForeground(listener);
    const unsubscribeFromNetwork = services.subscribeToNetwork((hasNetwork) => {
      if (!hasNetwork) {
        setIsOnline(false);
      } else if (isAwaitingReconnect) {
        isAwaitingReconnect = false;
        listener();
      }
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
    };
  }

  return { state, setIsOnline, subscribeToSyncTriggers };
}

export type Connectivity = ReturnType<typeof createConnectivity>;
