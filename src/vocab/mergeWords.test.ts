import { buildReviewLogs, buildSavedWord } from '@/testing/wordFactories';

import { mergeWord, mergeWords } from './mergeWords';

const [firstLog, secondLog, thirdLog] = buildReviewLogs(3);

test('the logs of both copies are kept once, in time order', () => {
  const currentWord = buildSavedWord({ logs: [firstLog, thirdLog] });

  const { logs } = mergeWord(currentWord, buildSavedWord({ logs: [firstLog, secondLog] }));

  expect(logs.map((log) => log.id)).toEqual([firstLog.id, secondLog.id, thirdLog.id]);
});

test("incoming logs take the current word's id", () => {
  const currentWord = buildSavedWord();

  const { logs } = mergeWord(currentWord, buildSavedWord({ logs: [firstLog] }));

  expect(logs[0].savedWordId).toBe(currentWord.id);
});

test('an incoming copy that was reviewed later supplies the schedule and status', () => {
  const incomingWord = buildSavedWord({ reps: 9, status: 'known', logs: [secondLog] });

  const mergedWord = mergeWord(buildSavedWord({ reps: 1, logs: [firstLog] }), incomingWord);

  expect(mergedWord).toMatchObject({ reps: 9, status: 'known' });
});

test('an incoming copy that was reviewed earlier leaves the schedule', () => {
  const incomingWord = buildSavedWord({ reps: 9, logs: [firstLog] });

  expect(mergeWord(buildSavedWord({ reps: 1, logs: [secondLog] }), incomingWord).reps).toBe(1);
});

test.each([
  ['', 'iced', 'iced'],
  ['iced', '', 'iced'],
  ['iced, no sugar', 'iced', 'iced, no sugar'],
  ['iced', 'iced, no sugar', 'iced, no sugar'],
  ['iced', 'hot', 'iced\nhot'],
])('the notes %j and %j merge to %j', (currentNote, incomingNote, expectedNote) => {
  const mergedWord = mergeWord(
    buildSavedWord({ note: currentNote }),
    buildSavedWord({ note: incomingNote }),
  );

  expect(mergedWord.note).toBe(expectedNote);
});

test('an incoming note that does not fit is left out and counted', () => {
  const currentWord = buildSavedWord({ note: 'a'.repeat(300) });

  const { words, summary } = mergeWords([currentWord], [buildSavedWord({ note: 'b'.repeat(300) })]);

  expect(words).toEqual([currentWord]);
  expect(summary.skippedNoteCount).toBe(1);
});
