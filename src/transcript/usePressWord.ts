import { useCallback } from 'react';

import { useShowToast } from '@/components/Toast';
import { usePlayback } from '@/player/PlaybackContext';
import type { WordSource } from '@/vocab/saveWords';

import { MAX_SELECTED_WORD_COUNT, toggleSelectedWord } from './selection/selectionRules';
import { selectionChanged, sheetChanged } from './transcriptSlice';
import { useTranscriptStore } from './TranscriptStore';

/** Returns a stable handler that opens the Word sheet or, in Select mode, toggles the word. */
export function usePressWord(): (word: WordSource) => void {
  const store = useTranscriptStore();
  const showToast = useShowToast();
  const { suspendPlayback } = usePlayback();

  return useCallback(
    (word) => {
      const { selection } = store.getState();
      if (!selection) {
        suspendPlayback();
        store.dispatch(sheetChanged({ kind: 'word', word }));
        return;
      }
      const nextSelection = toggleSelectedWord(selection, word);
      if (nextSelection) store.dispatch(selectionChanged(nextSelection));
      else showToast(`You can save up to ${MAX_SELECTED_WORD_COUNT} words at a time`);
    },
    [showToast, store, suspendPlayback],
  );
}
