import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/App';
import { advanceTime } from '@/testing/device';
import { createFakeDependencies } from '@/testing/fakeDependencies';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => void jest.mocked(SplashScreen.hide).mockClear());

test('the splash screen stays while the settings are being read', async () => {
  jest.mocked(AsyncStorage.getItem).mockReturnValueOnce(new Promise(() => {}));

  render(<App dependencies={createFakeDependencies()} />);
  await advanceTime(1000);

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the first screen hides the splash screen', async () => {
  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('the recovery screen hides the splash screen', async () => {
  await AsyncStorage.setItem('persist:settings', '{');

  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
