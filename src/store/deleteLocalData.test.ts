import type { TextChunks } from '@/device/files';
import { createFakeStorage } from '@/testing/fakeStorage';
import { flushStorage, launchStore } from '@/testing/launchStore';
import { createMemoryFiles } from '@/testing/memoryFiles';
import { buildSliceEntry } from '@/testing/sliceEntries';
import { buildSavedWord, buildWordEntries } from '@/testing/wordFactories';
import { selectVocabStatus, selectWords } from '@/vocab/selectors';

import { deleteLocalData } from './deleteLocalData';

const WORD_ENTRIES = buildWordEntries([buildSavedWord()]);

test('the next launch has no words, no offer of a snapshot and the default settings', async () => {
  const storage = createFakeStorage([
    ...WORD_ENTRIES,
    buildSliceEntry('settings', { dailyGoal: 50 }),
  ]);
  const files = createMemoryFiles();
  const store = await launchStore(storage, files);
  await jest.advanceTimersByTimeAsync(60_000);

  await store.dispatch(deleteLocalData());

  const state = (await launchStore(storage, files)).getState();
  expect(selectVocabStatus(state)).toBe('ready');
  expect(selectWords(state)).toEqual([]);
  expect(state.settings.dailyGoal).toBe(20);
});

test.each(['persist:entitlement', 'development:switches'])('%s is not deleted', async (key) => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  storage.values.set(key, 'value');

  await store.dispatch(deleteLocalData());
  await flushStorage();

  expect(storage.values.get(key)).toBe('value');
});

test.each(['word:damaged', 'quarantine:settings:1'])('%s is deleted', async (key) => {
  const storage = createFakeStorage([[key, '{']]);
  const store = await launchStore(storage);

  await store.dispatch(deleteLocalData());

  expect(storage.values.has(key)).toBe(false);
});

test('a load that was in progress does not bring words back', async () => {
  const storage = createFakeStorage(WORD_ENTRIES);
  storage.faults.readDelayMs = 6000;
  const store = await launchStore(storage);

  void store.dispatch(deleteLocalData());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectWords(store.getState())).toEqual([]);
});

test('a snapshot that was being written is deleted too', async () => {
  const files = createMemoryFiles();
  async function writeTextSlowly(path: string, chunks: TextChunks) {
    await new Promise((resolve) => setTimeout(resolve, 30_000));
    await files.writeText(path, chunks);
  }
  const store = await launchStore(createFakeStorage(WORD_ENTRIES), {
    ...files,
    writeText: writeTextSlowly,
  });
  await jest.advanceTimersByTimeAsync(20_000);

  void store.dispatch(deleteLocalData());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(files.textByPath.size).toBe(0);
});
