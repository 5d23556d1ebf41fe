import { buildTranscript } from '@/testing/factories';
import { createFakeStorage } from '@/testing/fakeStorage';
import { flushStorage, launchStore } from '@/testing/launchStore';
import { buildSavedWord, buildWordEntries } from '@/testing/wordFactories';

import { saveWords } from './saveWords';
import { selectWord, selectWords } from './selectors';

const { lemmas, lines } = buildTranscript();

function buildSource(thai: string, lineIndex = 1) {
  const line = lines[lineIndex];
  const token = line.tokens.find(({ text }) => text === thai);
  return { lemma: lemmas.find(({ id }) => id === thai), token, line };
}

test('a saved word is stored with a copy of its source line', async () => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);

  await store.dispatch(saveWords([buildSource('กาแฟ')]));
  await flushStorage();

  expect(selectWord((await launchStore(storage)).getState(), 'กาแฟ').sourceLine).toEqual({
    thai: 'ขอกาแฟเย็น',
    english: 'An iced coffee, please.',
    startMs: 5000,
    startChar: 2,
    endChar: 6,
  });
});

test('a new word is due immediately', async () => {
  const store = await launchStore(createFakeStorage());
  jest.setSystemTime(new Date('2027-01-09T09:00:00Z'));

  await store.dispatch(saveWords([buildSource('กาแฟ')]));

  expect(selectWord(store.getState(), 'กาแฟ').dueAt).toBe('2027-01-09T09:00:00.000Z');
});

test("the token's meaning is saved with its own part of speech", async () => {
  const store = await launchStore(createFakeStorage());
  const source = buildSource('เย็น');
  const lemma = {
    ...source.lemma,
    meanings: ['cold', 'evening'],
    meaningPos: ['adjective', 'noun'],
  };

  await store.dispatch(
    saveWords([{ ...source, lemma, token: { ...source.token, meaningIndex: 1 } }]),
  );

  expect(selectWord(store.getState(), 'เย็น')).toMatchObject({ meaning: 'evening', pos: 'noun' });
});

test('a lemma selected in two lines counts once', async () => {
  const store = await launchStore(createFakeStorage());

  const result = await store.dispatch(saveWords([buildSource('ขอ', 1), buildSource('ขอ', 3)]));

  expect(result).toEqual({ savedCount: 1, alreadySavedCount: 0, savedLemmaIds: ['ขอ'] });
});

test('a stored word counts as already saved while the vocabulary is still loading', async () => {
  const storage = createFakeStorage(buildWordEntries([buildSavedWord()]));
  storage.faults.readDelayMs = 6000;
  const store = await launchStore(storage);

  const result = store.dispatch(saveWords([buildSource('กาแฟ'), buildSource('เย็น')]));
  await jest.advanceTimersByTimeAsync(13_000);

  expect(await result).toEqual({ savedCount: 1, alreadySavedCount: 1, savedLemmaIds: ['เย็น'] });
});

test('nothing is saved after a failed load', async () => {
  const store = await launchStore(createFakeStorage([['word:damaged', '{']]));

  const result = await store.dispatch(saveWords([buildSource('กาแฟ')]));

  expect(result).toBeNull();
  expect(selectWords(store.getState())).toEqual([]);
});
