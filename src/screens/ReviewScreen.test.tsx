import { screen, within } from '@testing-library/react-native';

import { advanceTime, setAppState } from '@/testing/device';
import { pressControl, renderApp } from '@/testing/renderApp';
import { answerCard, REVIEW_TAB_LABEL } from '@/testing/review';
import { buildReviewLogs, buildSavedWord } from '@/testing/wordFactories';

function renderReviewTab(words, settings = {}) {
  return renderApp({ url: 'siang://review', isOnline: false, words, settings });
}

function buildDueWords(count: number) {
  return Array.from({ length: count }, (_, index) => buildSavedWord({ lemmaId: String(index) }));
}

test('without saved words, the tab leads to the lessons', async () => {
  await renderApp({ url: 'siang://review' });

  await pressControl('Browse lessons');

  expect(await screen.findByText('Ordering at a café')).toBeOnTheScreen();
});

test('the tab counts the words that are due, in review and known', async () => {
  await renderReviewTab([
    ...buildDueWords(2),
    buildSavedWord({ thai: 'ชา', dueAt: '2027-01-11T08:00:00.000Z' }),
    buildSavedWord({ thai: 'นม', status: 'known' }),
  ]);

  expect(screen.getByText('2 cards')).toBeOnTheScreen();
  expect(screen.getByLabelText('In review: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Known: 1')).toBeOnTheScreen();
});

test('the forecast names each day for screen readers', async () => {
  await renderReviewTab([buildSavedWord({ dueAt: '2027-01-11T08:00:00.000Z' })]);

  expect(screen.getByLabelText('Today: 0 cards')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday: 1 card')).toBeOnTheScreen();
});

test('with nothing due, the tab gives the next review date', async () => {
  await renderReviewTab([buildSavedWord({ dueAt: '2027-02-02T08:00:00.000Z' })]);

  expect(screen.getByText('Nothing due. Next review on 2 Feb.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start review')).toBeNull();
});

test('with every word known, the tab says so in place of a date', async () => {
  await renderReviewTab([buildSavedWord({ status: 'known' })]);

  expect(screen.getByText('Nothing due. All your words are marked as known.')).toBeOnTheScreen();
});

test.each([
  [3, '3'],
  [100, '99+'],
])('with %d due cards, the badge reads %s', async (dueCount, expectedBadge) => {
  await renderApp({ words: buildDueWords(dueCount) });

  const reviewTab = await screen.findByLabelText(`Review, ${dueCount} cards due`);

  expect(within(reviewTab).getByText(expectedBadge)).toBeOnTheScreen();
});

test('a card falls due while the tab is open', async () => {
  await renderReviewTab([buildSavedWord({ dueAt: '2027-01-09T08:00:30.000Z' })]);

  await advanceTime(45_000);

  expect(screen.getByText('1 card')).toBeOnTheScreen();
  expect(screen.getByLabelText(REVIEW_TAB_LABEL)).toHaveAccessibleName('Review, 1 card due');
});

test("today's count restarts when the app returns to the foreground on a new day", async () => {
  await renderReviewTab([buildSavedWord({ logs: buildReviewLogs(5) })], { dailyGoal: 5 });
  expect(screen.getByText('5 reviewed today · goal 5 reached')).toBeOnTheScreen();

  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-10T00:01:00Z'));
  await setAppState('active');

  expect(screen.getByText('0 reviewed today · goal 5')).toBeOnTheScreen();
});

test('a session closed early counts toward the goal and the streak', async () => {
  await renderReviewTab(buildDueWords(3));
  await pressControl('Start review');
  await answerCard('Good');

  await pressControl('Close review');

  expect(screen.getByText('1 reviewed today · goal 20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
});
