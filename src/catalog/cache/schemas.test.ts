import { buildLesson, buildTranscript } from '@/testing/factories';

import { catalogSchema, transcriptSchema } from './schemas';

test('an unknown lesson field from a newer server is dropped', () => {
  expect(catalogSchema.parse([{ ...buildLesson(), dialect: 'isan' }])).toEqual([buildLesson()]);
});

test('an unknown line field from a newer server is dropped', () => {
  const transcript = buildTranscript();
  const lines = transcript.lines.map((line) => ({ ...line, speaker: 'Mali' }));

  expect(transcriptSchema.parse({ ...transcript, lines })).toEqual(transcript);
});

test('a lesson of an unknown level is omitted and the others remain', () => {
  const reply = [{ ...buildLesson({ id: 'news' }), level: 'native' }, buildLesson({ id: 'cafe' })];

  expect(catalogSchema.parse(reply)).toMatchObject([{ id: 'cafe' }]);
});

test('a lesson ID that is not a plain file name is rejected', () => {
  expect(catalogSchema.safeParse([buildLesson({ id: '../cafe' })]).success).toBe(false);
});

test('a transcript with no lines is invalid', () => {
  const transcript = { ...buildTranscript(), lines: [] };

  expect(transcriptSchema.safeParse(transcript).success).toBe(false);
});
