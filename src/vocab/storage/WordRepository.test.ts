import { createFakeStorage, type FakeStorage } from '@/testing/fakeStorage';
import { flushStorage, launchStore } from '@/testing/launchStore';
import {
  buildReviewLog,
  buildReviewLogs,
  buildSavedWord,
  buildWordEntries,
} from '@/testing/wordFactories';

import { gradeUndone, wordDeleted, wordGraded, wordsImported, wordsSaved } from '../actions';
import { mergeWords } from '../mergeWords';
import { type SavedWord, WORD_MIGRATIONS } from '../savedWord';
import { selectVocabStatus, selectWords } from '../selectors';
import { recoverVocab } from './loadVocab';

const MIGRATION_COUNT = WORD_MIGRATIONS.length;
const coffee = buildSavedWord({ logs: buildReviewLogs(2) });
const tea = buildSavedWord({ thai: 'ชา' });

function createStorageWithWords(...words: SavedWord[]) {
  return createFakeStorage(buildWordEntries(words));
}

function buildGradeAction(word: SavedWord) {
  const log = buildReviewLog({ savedWordId: word.id });
  return wordGraded({ lemmaId: word.lemmaId, schedule: { ...word, reps: 7 }, log });
}

async function readWordsAfterRestart(storage: FakeStorage) {
  return selectWords((await launchStore(storage)).getState());
}

function listVocabKeys(storage: FakeStorage) {
  return [...storage.values.keys()].filter((key) => /^(word|logs):/.test(key));
}

describe('writing', () => {
  test.each(['__proto__', 'constructor', '', 'เพลา:pee-laa', '\u0000\uD800'])(
    'a word with the lemmaId %j survives a restart',
    async (lemmaId) => {
      const word = buildSavedWord({ lemmaId });
      const storage = createFakeStorage();
      const store = await launchStore(storage);

      store.dispatch(wordsSaved([word]));
      await flushStorage();

      expect(await readWordsAfterRestart(storage)).toEqual([word]);
    },
  );

  test('a grade rewrites only its word', async () => {
    const storage = createStorageWithWords(coffee, tea);
    const [coffeeKey] = listVocabKeys(storage);
    const store = await launchStore(storage);

    store.dispatch(buildGradeAction(coffee));
    await flushStorage();

    expect(storage.writtenKeys.filter((key) => !key.startsWith('persist:'))).toEqual([coffeeKey]);
  });

  test('a word with 12,000 logs is stored whole in values under 1 MB', async () => {
    const word = buildSavedWord({ logs: buildReviewLogs(12_000) });
    const storage = createFakeStorage();
    const store = await launchStore(storage);

    store.dispatch(wordsSaved([word]));
    await flushStorage();

    const valueSizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...valueSizes)).toBeLessThan(1_000_000);
    expect(await readWordsAfterRestart(storage)).toEqual([word]);
  });

  test('deleting a word removes its log pages', async () => {
    const storage = createStorageWithWords(buildSavedWord({ logs: buildReviewLogs(2001) }));
    const store = await launchStore(storage);

    store.dispatch(wordDeleted({ lemmaId: 'กาแฟ' }));
    await flushStorage();

    expect(listVocabKeys(storage)).toEqual([]);
  });

  test('undoing the grade that began a log page removes the page', async () => {
    const word = buildSavedWord({ logs: buildReviewLogs(2001) });
    const storage = createStorageWithWords(word);
    const store = await launchStore(storage);

    store.dispatch(
      gradeUndone({ lemmaId: 'กาแฟ', previousSchedule: word, logId: word.logs[2000].id }),
    );
    await flushStorage();

    expect(listVocabKeys(storage)).toHaveLength(1);
  });

  test('a grade on a full disk leaves the stored word intact', async () => {
    const storage = createStorageWithWords(coffee);
    const store = await launchStore(storage);
    storage.faults.isDiskFull = true;

    store.dispatch(buildGradeAction(coffee));
    await flushStorage();

    expect(await readWordsAfterRestart(storage)).toEqual([coffee]);
  });

  test('a grade on a full disk is written once there is space', async () => {
    const storage = createStorageWithWords(coffee);
    const store = await launchStore(storage);
    storage.faults.isDiskFull = true;
    store.dispatch(buildGradeAction(coffee));
    await flushStorage();

    storage.faults.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readWordsAfterRestart(storage)).toMatchObject([{ reps: 7 }]);
  });

  // Older logs shift every page: two pages and the word are written, then two pages are removed.
  test.each([
    [0, 4001],
    [1, 4001],
    [2, 4001],
    [3, 4011],
    [4, 4011],
  ])('a stop after %i writes of an import leaves %i logs', async (writeCount, expectedLogCount) => {
    const word = buildSavedWord({ logs: buildReviewLogs(4001) });
    const olderWord = buildSavedWord({ logs: buildReviewLogs(10, new Date('2026-01-01')) });
    const storage = createStorageWithWords(word);
    const store = await launchStore(storage);
    storage.faults.writeCountBeforeStop = writeCount;

    store.dispatch(wordsImported(mergeWords([word], [olderWord]).words));
    await flushStorage();

    const [storedWord] = await readWordsAfterRestart(storage);
    expect(storedWord.logs).toHaveLength(expectedLogCount);
  });
});

describe('reading', () => {
  afterEach(() => WORD_MIGRATIONS.splice(MIGRATION_COUNT));

  test('a read of 6 s loads every word', async () => {
    const storage = createStorageWithWords(coffee, tea);
    storage.faults.readDelayMs = 6000;
    const store = await launchStore(storage);

    await jest.advanceTimersByTimeAsync(13_000);

    expect(selectWords(store.getState())).toEqual([coffee, tea]);
  });

  test('a rejected read loses no word', async () => {
    const storage = createStorageWithWords(coffee, tea);
    storage.faults.isReadRejected = true;
    await launchStore(storage);

    storage.faults.isReadRejected = false;

    expect(await readWordsAfterRestart(storage)).toEqual([coffee, tea]);
  });

  test('words are read in batches of 200', async () => {
    const words = Array.from({ length: 450 }, (_, index) => buildSavedWord({ thai: `คำ${index}` }));
    const storage = createStorageWithWords(...words);
    const multiGet = jest.spyOn(storage, 'multiGet');

    await launchStore(storage);

    expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([200, 200, 50]);
  });

  test('a word of an older version is migrated', async () => {
    const storage = createStorageWithWords(coffee);

    WORD_MIGRATIONS.push((word) => ({ ...word, note: 'migrated' }));

    expect(await readWordsAfterRestart(storage)).toMatchObject([{ note: 'migrated' }]);
  });

  test('words skipped after a failed migration return once the migration works', async () => {
    const storage = createStorageWithWords(coffee);
    const migrateWord = jest.fn(() => {
      throw new Error('migration failure');
    });
    WORD_MIGRATIONS.push(migrateWord);
    await continueWithoutDamagedWords(storage);

    migrateWord.mockImplementation((word) => word);

    expect(await readWordsAfterRestart(storage)).toEqual([coffee]);
  });
});

async function continueWithoutDamagedWords(storage: FakeStorage) {
  const store = await launchStore(storage);
  await store.dispatch(recoverVocab({ shouldRestoreSnapshot: false }));
  await flushStorage();
  return store;
}

const [[COFFEE_KEY, COFFEE_VALUE]] = buildWordEntries([coffee]);

describe.each([
  ['corrupt JSON', COFFEE_VALUE.slice(0, 100)],
  ['an invalid field', COFFEE_VALUE.replace('"ease":2.5', '"ease":null')],
  ['a newer version', COFFEE_VALUE.replace('"version":', '"version":9')],
  ['more than 2 MB', COFFEE_VALUE.padEnd(3_000_000)],
])('a stored word with %s', (_, damagedValue) => {
  function createDamagedStorage() {
    return createFakeStorage([[COFFEE_KEY, damagedValue], ...buildWordEntries([tea])]);
  }

  test('fails the load', async () => {
    const store = await launchStore(createDamagedStorage());

    expect(selectVocabStatus(store.getState())).toBe('failed');
  });

  test('no longer blocks the other words once it is skipped', async () => {
    const storage = createDamagedStorage();

    await continueWithoutDamagedWords(storage);

    expect(await readWordsAfterRestart(storage)).toEqual([tea]);
  });

  test('is not overwritten when its lemma is saved again', async () => {
    const storage = createDamagedStorage();
    const store = await continueWithoutDamagedWords(storage);

    store.dispatch(wordsSaved([coffee]));
    await flushStorage();

    expect(storage.values.get(COFFEE_KEY)).toBe(damagedValue);
  });
});

test('two records of one lemma are read as one word with all their logs', async () => {
  const storage = createStorageWithWords(coffee, buildSavedWord({ logs: buildReviewLogs(3) }));

  const words = await readWordsAfterRestart(storage);

  expect(words.map((word) => word.logs.length)).toEqual([5]);
});
