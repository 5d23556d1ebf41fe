import type { ReactNode } from 'react';

import { usePlayback } from '@/player/PlaybackContext';
import { selectIsSelecting, sheetChanged } from '@/transcript/transcriptSlice';
import { useTranscriptDispatch, useTranscriptSelector } from '@/transcript/TranscriptStore';
import { WordSheet } from '@/transcript/words/WordSheet';

import { useOpenLesson } from './LessonContext';
import { OptionsSheet } from './OptionsSheet';

/** The open sheet, if there is one. */
export function LessonSheet(): ReactNode {
  const dispatch = useTranscriptDispatch();
  const sheet = useTranscriptSelector((state) => state.sheet);
  const isSelecting = useTranscriptSelector(selectIsSelecting);
  const paneHeight = useOpenLesson().lessonLayout.frames.study.height;
  const { resumePlayback } = usePlayback();

  function closeSheet(): void {
    dispatch(sheetChanged(null));
    if (!isSelecting) resumePlayback();
  }

  if (!sheet) return null;
  if (sheet.kind === 'options') return <OptionsSheet onClose={closeSheet} />;
  return <WordSheet word={sheet.word} paneHeight={paneHeight} onClose={closeSheet} />;
}
