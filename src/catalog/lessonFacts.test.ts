import { formatDuration, getSavedPercent } from './lessonFacts';

test.each([
  [12, '1 min'],
  [245, '4 min'],
  [3590, '1 h'],
  [6300, '1 h 45 min'],
])('%d s is shown as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [0, 0, 0],
  [0, 300, 0],
  [1, 300, 1],
  [100, 300, 33],
  [299, 300, 99],
  [300, 300, 100],
])('%d saved lemmas of %d are %d percent', (savedCount, lemmaCount, expectedPercent) => {
  const lemmaIds = Array.from({ length: lemmaCount }, (_, index) => `lemma-${index}`);

  expect(getSavedPercent(lemmaIds, new Set(lemmaIds.slice(0, savedCount)))).toBe(expectedPercent);
});
