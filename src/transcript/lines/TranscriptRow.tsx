import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { usePlayback, usePlaybackSelector } from '@/player/PlaybackContext';
import { Romanisation } from '@/pronunciation/Romanisation';
import { useSetting } from '@/settings/useSetting';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import { formatTimestamp } from './formatTimestamp';
import { LineEnglish } from './LineEnglish';
import { LineHighlight } from './LineHighlight';
import { LineWords, type LineWordsProps } from './LineWords';

export function TranscriptRow(props: LineWordsProps): ReactNode {
  const { line, scale } = props;
  const styles = useStyles();
  const showRomanisation = useSetting('showRomanisation');
  const { seekToLine } = usePlayback();
  const isActive = usePlaybackSelector((playback) => playback.activeLineIndex === line.index);
  const seekColor = isActive ? 'text' : 'textMuted';
  return (
    // Not accessible itself, so that screen readers reach each word and the seek button.
    <Pressable
      accessible={false}
      testID={`line-${line.index + 1}`}
      onPress={() => seekToLine(line.index)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {/* The key stops a recycled row from fading out its previous line's highlight. */}
      <LineHighlight key={line.index} isActive={isActive} />
      <LineWords {...props} />
      <View style={styles.details}>
        <View style={styles.translation}>
          {showRomanisation && <Romanisation text={line.romanisation} scale={scale} />}
          <LineEnglish line={line} isActive={isActive} scale={scale} />
        </View>
        <Pressable
          role="button"
          aria-label={`Play line ${line.index + 1}`}
          aria-selected={isActive}
          onPress={() => seekToLine(line.index)}
          style={({ pressed }) => [styles.seekButton, pressed && styles.pressed]}
        >
          <Icon name={isActive ? 'play-circle' : 'play-circle-outline'} color={seekColor} />
          <AppText variant="badge" color={seekColor}>
            {formatTimestamp(line.startMs)}
          </AppText>
        </Pressable>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginHorizontal: spacing.sm,
    marginVertical: 2,
    paddingTop: 6,
    paddingBottom: 10,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radii.row,
  },
  pressed: { backgroundColor: colors.tint },
  details: { flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs },
  translation: { flex: 1, gap: 2 },
  seekButton: {
    alignSelf: 'flex-end',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.token,
  },
}));
