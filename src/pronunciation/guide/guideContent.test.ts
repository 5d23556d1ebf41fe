import { readDictionaryRows } from '@/testing/coreDictionary';

import { getTone, removeToneMarks } from '../paiboon';
import { TONES } from '../tones';
import { CONSONANTS, MINIMAL_SETS, TONE_GUIDE, VOWELS } from './guideContent';

const dictionaryRows = readDictionaryRows();
const sounds = [...VOWELS, ...CONSONANTS];
const minimalSets = [TONES.map((tone) => TONE_GUIDE[tone].example), ...MINIMAL_SETS];
const examples = [...minimalSets.flat(), ...sounds.map((sound) => sound.example)];

test.each(examples)('the core dictionary has $thai as $romanisation, "$meaning"', (example) => {
  const [, , , meanings] = dictionaryRows.find(
    ([thai, romanisation]) => thai === example.thai && romanisation === example.romanisation,
  );

  expect(meanings).toContain(example.meaning);
});

test.each(TONES)('the mark and the example of the %s tone have that tone', (tone) => {
  const { mark, example } = TONE_GUIDE[tone];

  expect([getTone(mark), getTone(example.romanisation)]).toEqual([tone, tone]);
});

test('the words of a minimal set differ only in tone', () => {
  for (const words of minimalSets) {
    const romanisations = words.map((word) => word.romanisation);

    expect(new Set(romanisations.map(removeToneMarks)).size).toBe(1);
    expect(new Set(romanisations.map(getTone)).size).toBe(words.length);
  }
});

test.each(sounds)('the example of $symbol has that sound', ({ symbol, example }) => {
  expect(removeToneMarks(example.romanisation)).toContain(symbol);
});
