import { buildSavedWord } from '@/testing/wordFactories';

import { buildQueue, findDueWords, findNextDueAt } from './dueWords';

const NOW = new Date('2027-01-09T08:00:00Z');

test('a word is due from the instant of its dueAt', () => {
  const dueWord = buildSavedWord({ dueAt: '2027-01-09T08:00:00.000Z' });
  const laterWord = buildSavedWord({ dueAt: '2027-01-09T08:00:00.001Z' });

  expect(findDueWords([dueWord, laterWord], NOW)).toEqual([dueWord]);
});

test('a known word is never due', () => {
  expect(findDueWords([buildSavedWord({ status: 'known' })], NOW)).toEqual([]);
});

test('the queue takes the oldest due words up to the daily goal', () => {
  const words = ['07', '02', '05'].map((day) =>
    buildSavedWord({ lemmaId: day, dueAt: `2027-01-${day}T08:00:00.000Z` }),
  );

  expect(buildQueue(words, 2, NOW).map((word) => word.lemmaId)).toEqual(['02', '05']);
});

test('the next due date is the earliest among the words in review', () => {
  const words = [
    buildSavedWord({ dueAt: '2027-01-20T08:00:00.000Z' }),
    buildSavedWord({ dueAt: '2027-01-10T08:00:00.000Z', status: 'known' }),
    buildSavedWord({ dueAt: '2027-01-12T08:00:00.000Z' }),
  ];

  expect(findNextDueAt(words)).toBe('2027-01-12T08:00:00.000Z');
});
