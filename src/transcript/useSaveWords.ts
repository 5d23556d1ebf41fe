import { useShowToast } from '@/components/Toast';
import { playLightHaptic } from '@/device/haptics';
import { useAppDispatch } from '@/store/hooks';
import { VOCAB_UNAVAILABLE_MESSAGE } from '@/vocab/messages';
import { type SaveResult, saveWords, type WordSource } from '@/vocab/saveWords';

import { lemmasSaved } from './transcriptSlice';
import { useTranscriptDispatch } from './TranscriptStore';

/** The returned function shows a failure itself, and then resolves to null. */
export function useSaveWords(): (words: WordSource[]) => Promise<SaveResult | null> {
  const appDispatch = useAppDispatch();
  const transcriptDispatch = useTranscriptDispatch();
  const showToast = useShowToast();

  return async (words) => {
    const result = await appDispatch(saveWords(words));
    if (result) {
      transcriptDispatch(lemmasSaved(result.savedLemmaIds));
      playLightHaptic();
    } else {
      showToast(VOCAB_UNAVAILABLE_MESSAGE);
    }
    return result;
  };
}
