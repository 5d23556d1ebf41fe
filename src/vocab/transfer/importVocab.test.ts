import fc from 'fast-check';

import { createFakeStorage } from '@/testing/fakeStorage';
import { launchStore } from '@/testing/launchStore';
import { createMemoryFiles } from '@/testing/memoryFiles';
import { buildReviewLogs, buildSavedWord, buildWordEntries } from '@/testing/wordFactories';

import { GRADES, type SavedWord } from '../savedWord';
import { selectWords } from '../selectors';
import { exportVocab } from './exportVocab';
import { importVocab } from './importVocab';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 };
const coffee = buildSavedWord();
const tea = buildSavedWord({ thai: 'ชา' });

const text = fc.string({ unit: 'binary', maxLength: 250, size: 'max' });
const intervalDays = fc.double({ min: 0, max: 36_500, noNaN: true });
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2130-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const reviewLog = fc.record({
  id: fc.uuid({ version: 4 }),
  grade: fc.constantFrom(...GRADES),
  reviewedAt: timestamp,
  dueAt: timestamp,
  prevIntervalDays: intervalDays,
  newIntervalDays: intervalDays,
});
const savedWord = fc.record({
  lemmaId: fc.oneof(fc.constantFrom('กาแฟ', 'ชา', '__proto__'), text),
  meaning: text,
  note: text,
  status: fc.constantFrom('review', 'known'),
  createdAt: timestamp,
  ease: fc.double({ min: 1.3, max: 3, noNaN: true }),
  intervalDays,
  dueAt: timestamp,
  reps: fc.nat(),
  lapses: fc.nat(),
  logs: fc.uniqueArray(reviewLog, { selector: (log) => log.id }),
});
const vocabulary = fc.uniqueArray(savedWord.map(buildSavedWord), {
  minLength: 1,
  selector: (word) => word.lemmaId,
});

async function launchDevice(words: SavedWord[]) {
  const files = createMemoryFiles();
  const store = await launchStore(createFakeStorage(buildWordEntries(words)), files);
  return {
    getWords: () => selectWords(store.getState()),
    async exportFile() {
      await store.dispatch(exportVocab('json'));
      return files.sharedFiles[0].text;
    },
    importFile(fileText: string, sizeBytes = fileText.length) {
      files.pickFile = async () => ({
        sizeBytes,
        readText: async () => fileText,
      });
      return store.dispatch(importVocab());
    },
  };
}

async function exportWords(words: SavedWord[]) {
  return (await launchDevice(words)).exportFile();
}

test('export then import is lossless', async () => {
  const property = fc.asyncProperty(vocabulary, async (words) => {
    const device = await launchDevice([]);

    await device.importFile(await exportWords(words));

    expect(new Set(device.getWords())).toEqual(new Set(words));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('importing a file a second time changes nothing', async () => {
  const property = fc.asyncProperty(vocabulary, vocabulary, async (deviceWords, fileWords) => {
    const fileText = await exportWords(fileWords);
    const device = await launchDevice(deviceWords);
    await device.importFile(fileText);
    const wordsAfterFirstImport = device.getWords();

    await device.importFile(fileText);

    expect(device.getWords()).toEqual(wordsAfterFirstImport);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the report counts added, updated and unchanged words', async () => {
  const fileWords = [coffee, { ...tea, logs: buildReviewLogs(1) }, buildSavedWord({ thai: 'นม' })];
  const device = await launchDevice([coffee, tea]);

  const report = await device.importFile(await exportWords(fileWords));

  expect(report).toBe('Added 1 word. Updated 1 word. 1 word already up to date.');
});

test('a file saved again with a byte order mark and CRLF gives the same words', async () => {
  const device = await launchDevice([]);

  await device.importFile(`\uFEFF${(await exportWords([tea])).replaceAll('\n', '\r\n')}`);

  expect(device.getWords()).toEqual([tea]);
});

test('a timestamp with an offset is converted to UTC', async () => {
  const fileText = await exportWords([tea]);
  const device = await launchDevice([]);

  await device.importFile(fileText.replaceAll('T08:00:00.000Z', 'T15:00:00+07:00'));

  expect(device.getWords()[0].dueAt).toBe('2027-01-09T08:00:00.000Z');
});

test.each([
  ['an empty file', () => '', 'not a Siang vocab file'],
  ['a file that is not JSON', () => '%PDF-1.7', 'not a Siang vocab file'],
  ["another app's JSON", () => '{"words": []}', 'not a Siang vocab file'],
  ['a truncated file', (json) => json.slice(0, -40), 'incomplete'],
  ['a newer version', (json) => json.replace('"version": ', '"version": 9'), 'newer version'],
  [
    'a file with one invalid word',
    (json) => json.replace('"reps":7', '"reps":-7'),
    'Word 2 in this file has no valid "reps"',
  ],
  [
    'a file with an oversized word',
    (json) => json.replace('coffee', 'a'.repeat(100_000)),
    'Word 1 in this file has too much text',
  ],
])('%s is refused with its cause and changes nothing', async (_, editFile, expectedCause) => {
  const fileText = await exportWords([tea, buildSavedWord({ thai: 'นม', reps: 7 })]);
  const device = await launchDevice([coffee]);

  const report = await device.importFile(editFile(fileText));

  expect(report).toContain(expectedCause);
  expect(device.getWords()).toEqual([coffee]);
});

test('a file over 100 MB is refused', async () => {
  const device = await launchDevice([]);

  const report = await device.importFile(await exportWords([tea]), 100_000_001);

  expect(report).toBe('Nothing was imported. This file is larger than the limit of 100 MB.');
});
