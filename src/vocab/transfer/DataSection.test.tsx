import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/device';
import { TEST_NOW } from '@/testing/factories';
import { joinChunks } from '@/testing/memoryFiles';
import { pressControl, renderApp } from '@/testing/renderApp';
import { buildSavedWord } from '@/testing/wordFactories';

import { serialiseVocabFile } from './vocabFile';

const url = 'siang://profile';
const words = [buildSavedWord()];

async function typeDeleteConfirmation(text: string) {
  await pressControl('Delete all local data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

async function deleteAllData() {
  await typeDeleteConfirmation('delete ');
  await pressControl('Delete everything');
}

test.each([
  ['Export vocab', 'siang-vocab-2027-01-09.json'],
  ['Export for Anki', 'siang-anki-2027-01-09.txt'],
])('%s shares %s', async (label, expectedName) => {
  const { dependencies } = await renderApp({ url, words });

  await pressControl(label);

  expect(dependencies.files.sharedFiles).toMatchObject([
    { name: expectedName, text: expect.stringContaining('กาแฟ') },
  ]);
});

test('exporting with no words says so', async () => {
  await renderApp({ url });

  await pressControl('Export vocab');

  expect(screen.getByText('There are no saved words to export yet.')).toBeOnTheScreen();
});

test('a failed export is reported', async () => {
  const { dependencies } = await renderApp({ url, words });
  jest.spyOn(dependencies.files, 'shareFile').mockRejectedValue(new Error('disk is full'));

  await pressControl('Export vocab');

  expect(screen.getByText(/^Couldn’t export your words/)).toBeOnTheScreen();
});

test('Import vocab says what it did', async () => {
  const { dependencies } = await renderApp({ url });
  jest.spyOn(dependencies.files, 'pickFile').mockResolvedValue({
    sizeBytes: 800,
    readText: async () => joinChunks(serialiseVocabFile(words, TEST_NOW)),
  });

  await pressControl('Import vocab');

  expect(screen.getByText('Added 1 word.')).toBeOnTheScreen();
});

test('cancelling the file picker shows no message', async () => {
  await renderApp({ url });

  await pressControl('Import vocab');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('deletion is disabled until the whole word is typed', async () => {
  await renderApp({ url, words });

  await typeDeleteConfirmation('DEL');

  expect(screen.getByLabelText('Delete everything')).toBeDisabled();
});

test('deleting all data empties Vocab', async () => {
  await renderApp({ url, words });

  await deleteAllData();
  await pressControl('Vocab');

  expect(screen.getByText(/^No saved words yet/)).toBeOnTheScreen();
});

test('deleting all data removes the snapshot and exported files', async () => {
  const { dependencies } = await renderApp({ url, words, isOnline: false });
  await pressControl('Export vocab');
  await advanceTime(11_000);

  await deleteAllData();

  expect([...dependencies.files.textByPath.keys()]).toEqual([]);
  expect(dependencies.files.sharedFiles).toEqual([]);
});

test('deleting all data removes the cached catalog from Lessons', async () => {
  const { dependencies } = await renderApp();
  await screen.findByText('Ordering at a café');
  await dependencies.connectivity.setOnline(false);
  await pressControl('Profile');

  await deleteAllData();
  await pressControl('Lessons');

  expect(await screen.findByText('Connect to the internet to load lessons')).toBeOnTheScreen();
});

test('deleting all data keeps the cached entitlement', async () => {
  await renderApp({ url, isSubscribed: true, isOnline: false });
  await advanceTime(100);

  await deleteAllData();
  await advanceTime(100);

  expect(await AsyncStorage.getItem('persist:entitlement')).toContain('"active":"true"');
});

test('a failed deletion is reported in the dialog', async () => {
  const { dependencies } = await renderApp({ url, words });
  jest.spyOn(dependencies.files, 'deleteAllFiles').mockRejectedValue(new Error('I/O error'));

  await deleteAllData();

  expect(screen.getByText('Some data couldn’t be deleted. Try again.')).toBeOnTheScreen();
});
