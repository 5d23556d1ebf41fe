import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from './foreground';

/** A handover between Wi-Fi and mobile data is reported as a short disconnection. */
const OFFLINE_DEBOUNCE_MS = 1500;

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

// By default NetInfo polls a Google URL on iOS for isInternetReachable, which the app does not use.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    let isInitialState = true;
    let offlineTimeout: ReturnType<typeof setTimeout> | undefined;

    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      // isConnected is null while the state is unknown.
      const isOnline = isConnected !== false;
      clearTimeout(offlineTimeout);
      if (isOnline || isInitialState) listener(isOnline);
      else offlineTimeout = setTimeout(() => listener(false), OFFLINE_DEBOUNCE_MS);
      isInitialState = false;
    });
    // iOS sends no event for a change that happens while the app is in the background.
    const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
      if (isForeground) void NetInfo.refresh();
    });

    return () => {
      clearTimeout(offlineTimeout);
      unsubscribeFromNetInfo();
      unsubscribeFromForeground();
    };
  },
};

/** Reads React Query's online state, which ApiProvider feeds from the app's Connectivity. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
