import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/device';
import { pressControl, renderApp } from '@/testing/renderApp';
import { buildSliceEntry } from '@/testing/sliceEntries';
import { buildSavedWord } from '@/testing/wordFactories';

test('Retry after a rejected read opens the app with the stored settings', async () => {
  await AsyncStorage.setItem(...buildSliceEntry('settings', { dailyGoal: 50 }));
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation();
  getItem.mockRejectedValue(new Error('Database Error'));
  await renderApp();
  getItem.mockImplementation(readItem);

  await pressControl('Retry');
  await advanceTime(100);

  expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('persist:settings')).toContain('"dailyGoal":"50"');
});

test('continuing without corrupt settings keeps a copy of them', async () => {
  await AsyncStorage.setItem('persist:settings', '{"dailyGo');
  await renderApp();

  await pressControl('Continue without them');

  expect(await screen.findByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toContainEqual([
    expect.stringMatching(/^quarantine:settings:/),
    '{"dailyGo',
  ]);
});

test('Lessons does not wait for the vocabulary', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockReturnValueOnce(new Promise(() => {}));

  const { store } = await renderApp();

  expect(store.getState().vocab.loadState.status).toBe('loading');
  expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await renderApp({ url: 'siang://vocab/กาแฟ', words: [buildSavedWord()] });
    await advanceTime(100);
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));
    await pressControl('Mark known');
  });

  test('a toast reports it', () => {
    expect(screen.getByText(/^Couldn’t save your changes/)).toBeOnTheScreen();
  });

  test('a banner stays until a retry succeeds', async () => {
    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.queryByText(/not saved yet/)).not.toBeOnTheScreen();
  });
});
