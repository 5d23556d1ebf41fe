import { useEffect, useEffectEvent } from 'react';

import { usePlaybackSelector } from '@/player/PlaybackContext';

import { useOpenLesson } from './LessonContext';

export interface ProgressCallbacks {
  /** Called when a line becomes active. `startMs` is the start of that line. */
  onProgress?: (progress: { lineIndex: number; lineCount: number; startMs: number }) => void;
  onComplete?: () => void;
}

/** A component and not a hook, so that a line change does not render its parent. */
export function ProgressReporter({ onProgress, onComplete }: ProgressCallbacks): null {
  const { lines } = useOpenLesson();
  const activeLineIndex = usePlaybackSelector((playback) => playback.activeLineIndex);
  const hasFinishedLines = usePlaybackSelector((playback) => playback.hasFinishedLines);

  const reportProgress = useEffectEvent((lineIndex: number) =>
    onProgress?.({ lineIndex, lineCount: lines.length, startMs: lines[lineIndex]?.startMs ?? 0 }),
  );
  const reportCompletion = useEffectEvent(() => onComplete?.());

  useEffect(() => {
    if (activeLineIndex !== null) reportProgress(activeLineIndex);
  }, [activeLineIndex]);
  useEffect(() => {
    if (hasFinishedLines) reportCompletion();
  }, [hasFinishedLines]);

  return null;
}
