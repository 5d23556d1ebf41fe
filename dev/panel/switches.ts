import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

import { DEFAULT_SWITCHES, type Switches, SWITCHES_STORAGE_KEY } from './switchDefinitions';

let switches = DEFAULT_SWITCHES;
const listeners = new Set<() => void>();

export function getSwitches(): Switches {
  return switches;
}

export function subscribeToSwitches(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function updateSwitches(changes: Partial<Switches>): void {
  switches = { ...switches, ...changes };
  listeners.forEach((listener) => listener());
  void AsyncStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(switches));
}

export async function loadSwitches(): Promise<void> {
  const storedJson = await AsyncStorage.getItem(SWITCHES_STORAGE_KEY);
  switches = { ...DEFAULT_SWITCHES, ...JSON.parse(storedJson ?? '{}') };
}

export function useSwitches(): Switches {
  return useSyncExternalStore(subscribeToSwitches, getSwitches);
}
