import type { ComponentProps, ReactNode } from 'react';

import { PlaybackControls } from '@/player/controls/PlaybackControls';
import { sheetChanged } from '@/transcript/transcriptSlice';
import { useTranscriptDispatch } from '@/transcript/TranscriptStore';

type LessonControlsProps = Pick<ComponentProps<typeof PlaybackControls>, 'variant'>;

export function LessonControls({ variant }: LessonControlsProps): ReactNode {
  const dispatch = useTranscriptDispatch();
  return (
    <PlaybackControls
      variant={variant}
      onMore={() => dispatch(sheetChanged({ kind: 'options' }))}
    />
  );
}
