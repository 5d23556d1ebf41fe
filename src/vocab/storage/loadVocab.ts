import { addListener } from '@reduxjs/toolkit';

import type { AppThunk } from '@/store/createAppStore';

import { type LoadFailure, vocabLoaded, vocabLoadFailed, vocabLoadStarted } from '../actions';
import { mergeWords } from '../mergeWords';
import { selectVocabStatus } from '../selectors';
import type { SnapshotRepository } from './SnapshotRepository';
import type { StoredVocab } from './WordRepository';
import type { VocabFile } from '../transfer/vocabFile';

function summariseSnapshot(snapshot: VocabFile | null): LoadFailure['snapshot'] {
  return snapshot && { exportedAt: snapshot.exportedAt, wordCount: snapshot.words.length };
}

/** `storedVocab` is null if storage rejected the read. */
async function findLoadFailure(
  storedVocab: StoredVocab | null,
  snapshotRepository: SnapshotRepository,
): Promise<LoadFailure | null> {
  if (!storedVocab || storedVocab.newDamagedKeys.length > 0) {
    return {
      reason: storedVocab ? 'damaged' : 'unreadable',
      damagedCount: storedVocab?.newDamagedKeys.length ?? 0,
      snapshot: summariseSnapshot(await snapshotRepository.readSnapshot().catch(() => null)),
    };
  }

  if (!storedVocab.mayHaveLostWords) return null;
  try {
    const snapshot = summariseSnapshot(await snapshotRepository.readSnapshot());
    return snapshot && { reason: 'missing', damagedCount: 0, snapshot };
  } catch {
    // The snapshot may be the only copy, and starting with no words would later replace it.
    return { reason: 'unreadable', damagedCount: 0, snapshot: null };
  }
}

function buildLoadedAction(
  storedVocab: StoredVocab | null,
  snapshot: VocabFile | null,
): ReturnType<typeof vocabLoaded> {
  return vocabLoaded({
    words: mergeWords(storedVocab?.words ?? [], snapshot?.words ?? []).words,
    isComplete: storedVocab?.damagedKeys.length === 0,
  });
}

export function loadVocab(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { snapshotRepository, wordRepository }) => {
    dispatch(vocabLoadStarted());
    const storedVocab = await wordRepository.readWords().catch(() => null);
    const failure = await findLoadFailure(storedVocab, snapshotRepository);
    dispatch(failure ? vocabLoadFailed(failure) : buildLoadedAction(storedVocab, null));
  };
}

/** After a failed load, continues with the readable words. Damaged values stay in storage. */
export function recoverVocab(options: { shouldRestoreSnapshot: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { snapshotRepository, wordRepository, writer }) => {
    dispatch(vocabLoadStarted());
    let snapshot: VocabFile | null = null;
    if (options.shouldRestoreSnapshot) {
      snapshot = await snapshotRepository.readSnapshot().catch(() => null);
      if (!snapshot) return dispatch(loadVocab());
    }

    const storedVocab = await wordRepository.readWords().catch(() => null);
    if (snapshot) wordRepository.beginRestore();
    dispatch(buildLoadedAction(storedVocab, snapshot));
    writer.startWrite('skippedWords', () =>
      wordRepository.skipDamagedKeys(storedVocab?.newDamagedKeys ?? []),
    );
  };
}

/** Resolves when the vocabulary is no longer loading: to true if it is ready, false if it failed. */
export function waitForVocabLoad(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isLoading = (): boolean => selectVocabStatus(getState()) === 'loading';
    if (isLoading()) {
      await new Promise<void>((resolve) => {
        dispatch(
          addListener({
            predicate: () => !isLoading(),
            effect(_, { unsubscribe }) {
              unsubscribe();
              resolve();
            },
          }),
        );
      });
    }
    return selectVocabStatus(getState()) === 'ready';
  };
}
