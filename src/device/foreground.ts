import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getIsForeground(): boolean {
  return AppState.currentState === 'active';
}

/** Calls `listener` on every AppState change. Returns the unsubscriber. */
export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToForeground, getIsForeground);
}
