import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildLesson } from '@/testing/factories';
import { advanceSeconds, pressWord, renderLesson } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';
import { answerCard } from '@/testing/review';
import { buildSavedWord } from '@/testing/wordFactories';

import { findNextPart } from './findNextPart';

const PART_1 = buildLesson({ seriesId: 'market', part: 1 });
const PART_3 = buildLesson({ seriesId: 'market', part: 3, id: 'boat', title: 'By boat' });

test('the lesson is complete when the video ends', async () => {
  const { store } = await renderLesson();

  await advanceSeconds(22);

  expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
  expect(store.getState().progress.completedLessonIds).toEqual(['cafe']);
});

test('the last line completes a lesson whose video continues', async () => {
  const { store } = await renderLesson({ lessons: [buildLesson({ durationSec: 60 })] });

  await advanceSeconds(22);

  expect(store.getState().progress).toMatchObject({
    completedLessonIds: ['cafe'],
    resumePoints: [],
  });
});

test('the active line is reported as progress', async () => {
  const { store } = await renderLesson();

  await advanceSeconds(7);

  expect(store.getState().progress.resumePoints).toEqual([
    { lessonId: 'cafe', lineIndex: 1, lineCount: 5, startMs: 5000 },
  ]);
});

test('the next part is the lowest later part of the same series', () => {
  const otherSeries = buildLesson({ seriesId: 'farm', part: 2 });
  const part4 = buildLesson({ seriesId: 'market', part: 4 });

  expect(findNextPart(PART_1, [part4, otherSeries, PART_3, PART_1])).toBe(PART_3);
});

test('"Next part" opens the next part', async () => {
  await renderLesson({ lessons: [PART_1, PART_3] });

  await pressControl('Next part');

  expect(await screen.findByRole('heading', { name: 'By boat' })).toBeOnTheScreen();
});

test('a locked next part opens the Paywall', async () => {
  await renderLesson({ lessons: [PART_1, { ...PART_3, isPreview: false }] });

  await pressControl('Next part');

  expect(await screen.findByLabelText(/^Restore/)).toBeOnTheScreen();
});

test('closing the Paywall of a locked next part returns to the lesson', async () => {
  await renderLesson({ lessons: [PART_1, { ...PART_3, isPreview: false }] });
  await pressControl('Next part');

  await pressControl('Close');

  expect(screen.getByTestId('transcript')).toBeOnTheScreen();
});

test('a double tap on a locked next part opens one Paywall', async () => {
  await renderLesson({ lessons: [PART_1, { ...PART_3, isPreview: false }] });
  const nextPartButton = screen.getByLabelText('Next part');

  await pressControl('Next part');
  fireEvent.press(nextPartButton);

  expect(await screen.findAllByLabelText('Restore', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});

test('"Watch again" restarts a lesson that has no next part', async () => {
  await renderLesson();
  await advanceSeconds(22);

  await pressControl('Watch again');

  expect(screen.getByLabelText('Play line 1')).toBeSelected();
});

test('the review at the end has only the words saved in this visit', async () => {
  await renderLesson({ words: [buildSavedWord({ thai: 'กาแฟ' })] });
  await pressControl('Select');
  await pressWord(2, 'กาแฟ');
  await pressWord(3, 'หวาน');
  await pressControl('Save 2 words');

  await pressControl('Review 1 new word');

  expect(await screen.findByText('wǎan')).toBeOnTheScreen();
  expect(screen.queryByTestId('transcript')).not.toBeOnTheScreen();
});

test('a reviewed word is not offered for review again', async () => {
  await renderLesson();
  await pressControl('Select');
  await pressWord(3, 'หวาน');
  await pressControl('Save 1 word');
  await pressControl('Review 1 new word');
  await answerCard('Good');

  await pressControl('Close review');

  expect(screen.getByText('5 lines · 1 word saved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Review 1 new word')).not.toBeOnTheScreen();
});

test("the credit opens the creator's page", async () => {
  const creator = { creatorName: 'Mali Teaches', creatorUrl: 'https://example.com/mali' };
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderLesson({ lessons: [buildLesson(creator)] });

  await pressControl('By Mali Teaches');

  expect(openURL).toHaveBeenCalledWith('https://example.com/mali');
});
