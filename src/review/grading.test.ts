import fc from 'fast-check';

import { createFakeStorage } from '@/testing/fakeStorage';
import { flushStorage, launchStore } from '@/testing/launchStore';
import { buildReviewLogs, buildSavedWord, buildWordEntries } from '@/testing/wordFactories';
import { GRADES } from '@/vocab/savedWord';
import { selectWord, selectWords } from '@/vocab/selectors';

import { gradeWord, undoGrade } from './grading';

const NOW = new Date('2027-01-10T09:00:00Z');
const coffee = buildSavedWord({ reps: 1, intervalDays: 1 });
const tea = buildSavedWord({ thai: 'ชา', ease: 1.35, reps: 3, logs: buildReviewLogs(3) });

test('a grade stores a log with the intervals before and after it', async () => {
  const storage = createFakeStorage(buildWordEntries([coffee]));
  const store = await launchStore(storage);

  store.dispatch(gradeWord(coffee, 'good', NOW));
  await flushStorage();

  const restartedStore = await launchStore(storage);
  expect(selectWord(restartedStore.getState(), 'กาแฟ').logs).toMatchObject([
    {
      savedWordId: coffee.id,
      grade: 'good',
      reviewedAt: '2027-01-10T09:00:00.000Z',
      prevIntervalDays: 1,
      newIntervalDays: 3,
    },
  ]);
});

test('an undone grade is absent after a restart', async () => {
  const storage = createFakeStorage(buildWordEntries([tea]));
  const store = await launchStore(storage);
  const gradedCard = store.dispatch(gradeWord(tea, 'again', NOW));
  await flushStorage();

  store.dispatch(undoGrade(gradedCard));
  await flushStorage();

  expect(selectWords((await launchStore(storage)).getState())).toEqual([tea]);
});

test('for any sequence of grades, each undo restores the exact state before its grade', async () => {
  const step = fc.tuple(fc.constantFrom('กาแฟ', 'ชา'), fc.constantFrom(...GRADES));
  const steps = fc.array(step, { minLength: 1, maxLength: 30, size: 'max' });

  const property = fc.asyncProperty(steps, async (gradeSequence) => {
    const store = await launchStore(createFakeStorage(buildWordEntries([coffee, tea])));
    const history = gradeSequence.map(([lemmaId, grade]) => ({
      previousState: store.getState(),
      gradedCard: store.dispatch(gradeWord(selectWord(store.getState(), lemmaId), grade, NOW)),
    }));

    for (const { previousState, gradedCard } of history.reverse()) {
      store.dispatch(undoGrade(gradedCard));
      expect(store.getState()).toEqual(previousState);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 40 });
});
