import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TranscriptLine } from '@/api/types';
import { Button } from '@/components/Button';
import { usePlaybackSelector } from '@/player/PlaybackContext';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import type { LineWordsProps } from './lines/LineWords';
import { TranscriptRow } from './lines/TranscriptRow';
import { useFollowPlayback } from './lines/useFollowPlayback';
import { SkeletonRow } from './TranscriptSkeleton';
import { usePressWord } from './usePressWord';

interface TranscriptListProps extends Pick<LineWordsProps, 'lemmasById' | 'scale'> {
  lines: TranscriptLine[];
  /** Scrolled into view when playback ends. */
  footer: ReactElement;
}

export function TranscriptList({
  lines,
  lemmasById,
  scale,
  footer,
}: TranscriptListProps): ReactNode {
  const hasEnded = usePlaybackSelector((playback) => playback.hasEnded);
  const pressWord = usePressWord();
  const { isPositioned, isFollowing, returnToCurrentLine, listProps } = useFollowPlayback();

  // The list renders every row again when renderLine changes.
  const renderLine = useCallback<ListRenderItem<TranscriptLine>>(
    ({ item: line }) => (
      <TranscriptRow line={line} lemmasById={lemmasById} scale={scale} onPressWord={pressWord} />
    ),
    [lemmasById, pressWord, scale],
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        testID="transcript"
        data={lines}

        renderItem={isPositioned ? renderLine : () => <SkeletonRow />}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      {!isFollowing && !hasEnded && (
        <Button
          icon="locate-outline"
          label="Current line"
          onPress={returnToCurrentLine}
          style={styles.returnButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingVertical: spacing.xs },
  returnButton: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
  },
});
