import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

function WakeLock(): null {
  useKeepAwake('tabletop', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on while it is mounted on the focused screen. */
export function TabletopKeepAwake(): ReactNode {
  return useIsFocused() && <WakeLock />;
}
