import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';

interface Size {
  width: number;
  height: number;
}

const PHONE_SIZE = { width: 390, height: 844 };

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function setWindowSize(windowSize: Size, screenSize: Size = windowSize): void {
  const scales = { scale: 2, fontScale: 1 };
  act(() =>
    Dimensions.set({ window: { ...windowSize, ...scales }, screen: { ...screenSize, ...scales } }),
  );
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Runs the timers and promises that fall due within `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function resetDevice(): void {
  setWindowSize(PHONE_SIZE);
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}
