import { usePlayback } from '@/player/PlaybackContext';

import { selectionChanged, selectIsSelecting } from '../transcriptSlice';
import { useTranscriptDispatch, useTranscriptSelector } from '../TranscriptStore';

interface SelectMode {
  isSelecting: boolean;
  startSelecting: () => void;
  stopSelecting: () => void;
}

/** Select mode suspends playback, so that words do not scroll away under the learner's finger. */
export function useSelectMode(): SelectMode {
  const dispatch = useTranscriptDispatch();
  const { resumePlayback, suspendPlayback } = usePlayback();
  return {
    isSelecting: useTranscriptSelector(selectIsSelecting),
    startSelecting() {
      dispatch(selectionChanged([]));
      suspendPlayback();
    },
    stopSelecting() {
      dispatch(selectionChanged(null));
      resumePlayback();
    },
  };
}
