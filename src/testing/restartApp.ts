import { screen } from '@testing-library/react-native';

import { advanceTime } from './device';
import type { FakeDependencies } from './fakeDependencies';
import { renderApp } from './renderApp';

const PERSIST_DURATION_MS = 100;

/** Launches the app again with the same storage, files, token and Billing. */
export async function restartApp(
  dependencies: FakeDependencies,
  options: Parameters<typeof renderApp>[0] = {},
) {
  await advanceTime(PERSIST_DURATION_MS);
  screen.unmount();
  return renderApp({ dependencies, ...options });
}
