import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/device';
import { pressControl, renderApp } from '@/testing/renderApp';
import { buildSavedWord } from '@/testing/wordFactories';

const url = 'siang://vocab';
const words = [buildSavedWord()];

test('a skeleton is shown while the vocabulary loads', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockReturnValueOnce(new Promise(() => {}));

  await renderApp({ url, words });

  expect(screen.getByLabelText('Loading your words')).toBeOnTheScreen();
});

test('Retry loads the words after a rejected read', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database Error'));
  await renderApp({ url, words });

  await pressControl('Retry');

  expect(screen.getByText('coffee')).toBeOnTheScreen();
});

test('the learner can continue without a damaged word', async () => {
  await AsyncStorage.setItem('word:damaged', '{');
  await renderApp({ url, words });
  expect(screen.getByText(/^1 saved word couldn’t be read/)).toBeOnTheScreen();

  await pressControl('Continue without it');

  expect(screen.getByText('coffee')).toBeOnTheScreen();
});

test('the backup restores the words after the database was deleted', async () => {
  const { dependencies } = await renderApp({ words });
  await advanceTime(11_000);
  screen.unmount();
  await AsyncStorage.clear();
  await renderApp({ url, dependencies });
  expect(screen.getByText(/backup of 1 word from 9 Jan\.$/)).toBeOnTheScreen();

  await pressControl('Restore backup');

  expect(screen.getByText('coffee')).toBeOnTheScreen();
});
