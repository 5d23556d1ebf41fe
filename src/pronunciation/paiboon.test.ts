import { removeToneMarks, splitSyllables } from './paiboon';

test.each([
  ['gaa', 'mid'],
  ['nʉ̀ng', 'low'],
  ['gɛ̂ɛo', 'falling'],
  ['nám', 'high'],
  ['kɔ̌ɔ', 'rising'],
])('%s has the %s tone', (romanisation, expectedTone) => {
  expect(splitSyllables(romanisation)[0].tone).toBe(expectedTone);
});

test('a line splits at hyphens and spaces and keeps its separators', () => {
  expect(splitSyllables('kɔ̌ɔ gaa-fɛɛ')).toEqual([
    { text: 'kɔ̌ɔ', tone: 'rising', separator: ' ' },
    { text: 'gaa', tone: 'mid', separator: '-' },
    { text: 'fɛɛ', tone: 'mid', separator: '' },
  ]);
});

test('tone marks are removed from precomposed and combining letters', () => {
  expect(removeToneMarks('nám-kɛ̌ng')).toBe('nam-kɛng');
});
