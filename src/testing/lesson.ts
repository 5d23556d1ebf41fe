import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './device';
import { renderApp } from './renderApp';

/** Opens the café lesson and waits for its transcript. Playback starts about 600 ms later. */
export async function renderLesson(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url: 'siang://lessons/cafe', ...options });
  await screen.findByTestId('transcript');
  await advanceTime(50);
  return app;
}

export async function pressWord(lineNumber: number, thai: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId(`line-${lineNumber}`)).getByLabelText(thai));
  await advanceTime(1);
}

export function withinWordSheet() {
  return within(screen.getByLabelText('Word'));
}

/** Renders after each second. `advanceTime` renders only at its end. */
export async function advanceSeconds(secondCount: number): Promise<void> {
  for (let second = 0; second < secondCount; second++) await advanceTime(1000);
}
