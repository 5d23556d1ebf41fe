import { act } from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  BackHandler,
  Dimensions,
  Linking,
  View,
} from 'react-native';

interface Size {
  width: number;
  height: number;
}

const PHONE_SIZE = { width: 390, height: 844 };

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let backHandlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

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

/** Opens `url` in the running app. */
export async function openDeepLink(url: string): Promise<void> {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => handleUrl({ url }));
}

/** Calls the Back handlers from the newest until one handles the press. */
export async function pressAndroidBack(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  await act(async () => [...backHandlers].reverse().some((handler) => handler(event)));
}

function mockBackButton(): void {
  backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
}

/** Jest has no layout engine. A FlashList measures as 900 pt high and each of its cells as 100. */
function mockListMeasurements(): void {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (
    this: View,
    _parent,
    onSuccess,
  ) {
    onSuccess(0, 0, PHONE_SIZE.width, 'index' in this.props ? 100 : 900);
  });
}

export async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(1);
}

export function resetDevice(): void {
  mockBackButton();
  mockListMeasurements();
  setWindowSize(PHONE_SIZE);
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}
