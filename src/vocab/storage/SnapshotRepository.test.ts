import { createFakeStorage } from '@/testing/fakeStorage';
import { flushStorage, launchStore } from '@/testing/launchStore';
import { createMemoryFiles } from '@/testing/memoryFiles';
import { buildSavedWord, buildWordEntries } from '@/testing/wordFactories';

import { wordDeleted } from '../actions';
import type { SavedWord } from '../savedWord';
import { selectVocabStatus, selectWords } from '../selectors';
import { recoverVocab } from './loadVocab';

const NEXT_DAY = new Date('2027-01-10T08:00:00Z');
const coffee = buildSavedWord();
const tea = buildSavedWord({ thai: 'ชา' });

async function waitForSnapshot() {
  await jest.advanceTimersByTimeAsync(11_000);
}

async function launchWithSnapshot() {
  const storage = createFakeStorage(buildWordEntries([coffee, tea]));
  const [coffeeKey] = storage.values.keys();
  const files = createMemoryFiles();
  const store = await launchStore(storage, files);
  await waitForSnapshot();
  return { coffeeKey, files, storage, store };
}

function listSnapshots({ textByPath }: ReturnType<typeof createMemoryFiles>) {
  return [...textByPath].map(([path, text]) => ({
    path,
    lemmaIds: JSON.parse(text).words.map((word: SavedWord) => word.lemmaId),
  }));
}

const FIRST_SNAPSHOT = { path: 'snapshots/2027-01-09.json', lemmaIds: ['กาแฟ', 'ชา'] };

test('only one snapshot is written on a day', async () => {
  const { files, store } = await launchWithSnapshot();

  store.dispatch(wordDeleted(tea));
  await waitForSnapshot();

  expect(listSnapshots(files)).toEqual([FIRST_SNAPSHOT]);
});

test('a change on the next day replaces the snapshot', async () => {
  const { files, store } = await launchWithSnapshot();
  jest.setSystemTime(NEXT_DAY);

  store.dispatch(wordDeleted(tea));
  await waitForSnapshot();

  expect(listSnapshots(files)).toEqual([{ path: 'snapshots/2027-01-10.json', lemmaIds: ['กาแฟ'] }]);
});

test('an empty vocabulary does not replace the snapshot', async () => {
  const { files, store } = await launchWithSnapshot();
  jest.setSystemTime(NEXT_DAY);

  [coffee, tea].forEach((word) => store.dispatch(wordDeleted(word)));
  await waitForSnapshot();

  expect(listSnapshots(files)).toEqual([FIRST_SNAPSHOT]);
});

test('a snapshot that cannot be written leaves the previous one', async () => {
  const { files, storage } = await launchWithSnapshot();
  jest.setSystemTime(NEXT_DAY);
  jest.spyOn(files, 'writeText').mockRejectedValue(new Error('disk is full'));

  await launchStore(storage, files);
  await waitForSnapshot();

  expect(listSnapshots(files)).toEqual([FIRST_SNAPSHOT]);
});

test('a skipped damaged word stays in later snapshots', async () => {
  const { coffeeKey, files, storage } = await launchWithSnapshot();
  jest.setSystemTime(NEXT_DAY);
  storage.values.set(coffeeKey, '{');
  const store = await launchStore(storage, files);

  await store.dispatch(recoverVocab({ shouldRestoreSnapshot: false }));
  await waitForSnapshot();

  expect(listSnapshots(files)).toEqual([
    { path: 'snapshots/2027-01-10.json', lemmaIds: ['ชา', 'กาแฟ'] },
  ]);
});

test('deleting every word does not cause an offer of the snapshot', async () => {
  const { files, storage, store } = await launchWithSnapshot();
  [coffee, tea].forEach((word) => store.dispatch(wordDeleted(word)));
  await flushStorage();

  const restartedStore = await launchStore(storage, files);

  expect(selectVocabStatus(restartedStore.getState())).toBe('ready');
});

test('the snapshot is offered when storage rejects reads', async () => {
  const { files, storage } = await launchWithSnapshot();
  storage.faults.isReadRejected = true;

  const store = await launchStore(storage, files);

  expect(store.getState().vocab.loadState).toMatchObject({
    failure: { reason: 'unreadable', snapshot: { wordCount: 2 } },
  });
});

test('empty storage fails the load while the snapshot cannot be read', async () => {
  const { files } = await launchWithSnapshot();
  jest.spyOn(files, 'readText').mockRejectedValue(new Error('I/O error'));

  const store = await launchStore(createFakeStorage(), files);

  expect(selectVocabStatus(store.getState())).toBe('failed');
});

test('a damaged word restored from the snapshot survives a restart', async () => {
  const { coffeeKey, files, storage } = await launchWithSnapshot();
  storage.values.set(coffeeKey, '{');
  const store = await launchStore(storage, files);

  await store.dispatch(recoverVocab({ shouldRestoreSnapshot: true }));
  await flushStorage();

  expect(selectWords((await launchStore(storage, files)).getState())).toEqual([coffee, tea]);
});

test.each([0, 1, 2, 3])(
  'a restore stopped after %i writes is offered again',
  async (writeCount) => {
    const { files } = await launchWithSnapshot();
    const storage = createFakeStorage();
    const store = await launchStore(storage, files);
    storage.faults.writeCountBeforeStop = writeCount;

    await store.dispatch(recoverVocab({ shouldRestoreSnapshot: true }));
    await flushStorage();

    expect((await launchStore(storage, files)).getState().vocab.loadState).toMatchObject({
      failure: { reason: 'missing', snapshot: { wordCount: 2 } },
    });
  },
);
