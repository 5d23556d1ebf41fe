import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { formatCount } from '@/components/formatCount';
import { IconButton } from '@/components/IconButton';
import { useShowToast } from '@/components/Toast';
import { useBackHandler } from '@/device/useBackHandler';
import { usePlayback, usePlaybackSelector } from '@/player/PlaybackContext';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '@/theme';

import { countSelectedWords, formatSaveResult } from './selectionRules';
import { useTranscriptSelector } from '../TranscriptStore';
import { useSaveWords } from '../useSaveWords';

interface SelectionBarProps {
  /** For layouts in which the bar replaces the playback controls. */
  hasPlayButton: boolean;
  onClose: () => void;
}

export function SelectionBar({ hasPlayButton, onClose }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const saveWords = useSaveWords();
  const { pausePlayback, startPlayback } = usePlayback();
  const isPlaying = usePlaybackSelector((playback) => playback.isPlaying);
  const selection = useTranscriptSelector((state) => state.selection) ?? [];
  const [isSaving, setIsSaving] = useState(false);
  const wordCount = countSelectedWords(selection);
  useBackHandler(true, onClose);

  async function saveSelection(): Promise<void> {
    setIsSaving(true);
    const result = await saveWords(selection);
    setIsSaving(false);
    if (!result) return;
    showToast(formatSaveResult(result));
    onClose();
  }

  return (
    <View style={styles.bar}>
      {hasPlayButton && (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={isPlaying ? pausePlayback : startPlayback}
        />
      )}
      <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.button} />
      <Button
        label={wordCount === 0 ? 'Tap words' : `Save ${formatCount(wordCount, 'word')}`}
        disabled={wordCount === 0}
        isBusy={isSaving}
        onPress={saveSelection}
        style={[styles.button, styles.saveButton]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { minHeight: MIN_TOUCH_TARGET },
  saveButton: { flex: 1 },
}));
