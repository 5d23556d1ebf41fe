import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { usePlaybackSelector } from '@/player/PlaybackContext';
import { spacing } from '@/theme';

import { useOpenLesson } from './LessonContext';

export function LinePosition({ hasProgressBar }: { hasProgressBar: boolean }): ReactNode {
  const lineCount = useOpenLesson().lines.length;
  const lineNumber = usePlaybackSelector((playback) => playback.currentLineIndex + 1);
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.label}>
        Line {lineNumber} of {lineCount}
      </AppText>
      {hasProgressBar && (
        <View style={styles.bar}>
          <ProgressBar label="Lesson progress" fraction={lineNumber / lineCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  bar: { flex: 1 },
});
