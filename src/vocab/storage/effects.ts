import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppStartListening, RootState } from '@/store/createAppStore';

import { selectVocabStatus, selectWords, selectWordsByLemmaId } from '../selectors';

/** Keeps the snapshot's work out of the launch and out of a run of changes. */
const SNAPSHOT_DEBOUNCE_MS = 10_000;

function haveWordsChanged(_: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    selectVocabStatus(state) === 'ready' &&
    selectWordsByLemmaId(state) !== selectWordsByLemmaId(previousState)
  );
}

export function addVocabEffects(startListening: AppStartListening): void {
  startListening({
    predicate: haveWordsChanged,
    effect(_, { getState, extra: { wordRepository, writer } }) {
      const words = selectWordsByLemmaId(getState());
      writer.startWrite('words', () => wordRepository.writeWords(words));
    },
  });

  startListening({
    predicate: haveWordsChanged,
    async effect(_, { cancelActiveListeners, delay, getState, extra: { snapshotRepository } }) {
      cancelActiveListeners();
      await delay(SNAPSHOT_DEBOUNCE_MS);
      const { loadState } = getState().vocab;
      if (loadState.status !== 'ready') return;
      await snapshotRepository
        .writeDailySnapshot(selectWords(getState()), loadState.isComplete, new Date())
        // The previous snapshot remains, and the next change or launch tries again.
        .catch(() => {});
    },
  });
}
