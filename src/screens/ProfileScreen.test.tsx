import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { deleteLocalData } from '@/store/deleteLocalData';
import { pressControl, renderApp } from '@/testing/renderApp';
import { restartApp } from '@/testing/restartApp';
import { startReview } from '@/testing/review';
import { buildSavedWord } from '@/testing/wordFactories';

const url = 'siang://profile';

test('acceptance 12: at 150% text size, a review card’s Thai is larger', async () => {
  await renderApp({ words: [buildSavedWord({ thai: 'กาแฟ' })] });
  await startReview();
  expect(screen.getByRole('heading', { name: 'กาแฟ' })).toHaveStyle({ fontSize: 56 });
  await pressControl('Close review');

  await pressControl('Profile');
  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 150);
  await startReview();

  expect(screen.getByRole('heading', { name: 'กาแฟ' })).toHaveStyle({ fontSize: 84 });
});

test('the text size slider scales its preview', async () => {
  await renderApp({ url });

  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 150);

  expect(screen.getByText('ขอกาแฟเย็นครับ')).toHaveStyle({ fontSize: 36 });
});

test('a slider value with a rounding error survives a restart', async () => {
  const { dependencies } = await renderApp({ url });
  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 150.00001);

  await restartApp(dependencies, { url });

  expect(screen.getByText('150%')).toBeOnTheScreen();
});

test.each([
  ['Start lessons in focus mode', { focusDefault: true }],
  ['Show romanisation', { showRomanisation: false }],
  ['Raise review goal', { dailyGoal: 25 }],
  ['Lower review goal', { dailyGoal: 15 }],
])('"%s" sets %j', async (label, expectedSettings) => {
  const { store } = await renderApp({ url });

  await pressControl(label);

  expect(store.getState().settings).toMatchObject(expectedSettings);
});

test.each([
  ['Lower review goal', 5],
  ['Raise review goal', 100],
])('"%s" is disabled at %d', async (label, dailyGoal) => {
  await renderApp({ url, settings: { dailyGoal } });

  expect(screen.getByLabelText(label)).toBeDisabled();
});

test('a purchase from Profile returns there with the new status', async () => {
  await renderApp({ url });
  await pressControl('See plans');

  await pressControl('Subscribe');

  expect(screen.getByText('Siang Plus · Yearly')).toBeOnTheScreen();
  expect(screen.getByText('Free trial ends 16 January')).toBeOnTheScreen();
});

test('Restore purchases says when there is nothing to restore', async () => {
  await renderApp({ url });

  await pressControl('Restore purchases');

  expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
});

test('Manage opens the subscriptions page of the platform’s store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ url, isSubscribed: true });

  await pressControl('Manage');

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});

test('the subscription survives deleting all local data', async () => {
  const { dependencies, store } = await renderApp({ url, isSubscribed: true });
  await act(() => store.dispatch(deleteLocalData()));

  await restartApp(dependencies, { url, isOnline: false });

  expect(screen.getByText('Siang Plus · Yearly')).toBeOnTheScreen();
});

test('About credits the dictionary’s sources', async () => {
  await renderApp({ url });

  await pressControl('About Siang');

  expect(screen.getByText(/Francis Bastien\. CC BY-SA 4\.0/)).toBeOnTheScreen();
  expect(screen.getByText(/Wiktionary contributors/)).toBeOnTheScreen();
  expect(screen.getByText(/starter lessons are model-written/)).toBeOnTheScreen();
});
