import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useAnnouncement } from '@/device/useAnnouncement';
import { useSetting } from '@/settings/useSetting';
import { createThemedStyles, radii, spacing, useIsWideWindow, useIsShortWindow } from '@/theme';

import { TurnCountdown } from './TurnCountdown';
import type { PlaybackSnapshot } from '../playback/snapshot';
import { usePlaybackSelector } from '../PlaybackContext';

const SIZES = {
  compact: { minHeight: 30, iconSize: 16, countdownSize: 26, titleScale: 0.8, detailScale: 0.8 },
  regular: { minHeight: 48, iconSize: 20, countdownSize: 36, titleScale: 0.9, detailScale: 0.87 },
  large: { minHeight: 52, iconSize: 30, countdownSize: 42, titleScale: 1.55, detailScale: 1.3 },
};

const STATUS_MESSAGES = {
  autoplayBlocked: { icon: 'hand-left-outline', title: 'Tap the video to start' },
  listening: { icon: 'ear-outline', title: 'Listen' },
  speaking: { icon: 'chatbubble-ellipses', title: 'Your turn' },
  paused: { icon: 'pause-circle-outline', title: 'Shadowing paused' },
} satisfies Record<string, { icon: IconName; title: string }>;

function getStatus(
  playback: PlaybackSnapshot,
  isShadowingOn: boolean,
): keyof typeof STATUS_MESSAGES | null {
  if (playback.isAutoplayBlocked) return 'autoplayBlocked';
  if (!isShadowingOn || playback.hasEnded || !playback.engineKind) return null;
  return playback.shadowingPhase ?? 'paused';
}

interface PlaybackStatusProps {
  /** `large` is readable at arm's length. It applies in a wide window, where it fits. */
  size: 'regular' | 'large';
  style?: StyleProp<ViewStyle>;
}

/** The shadowing phase or the blocked-autoplay hint. Every phase has the same height. */
export function PlaybackStatus({ size, style }: PlaybackStatusProps): ReactNode {
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  const defaultSize = useIsShortWindow('playbackControls') ? 'compact' : 'regular';
  const isShadowingOn = useSetting('practiceMode') === 'shadowing';
  const repeatCount = useSetting('shadowingRepeatCount');
  const status = usePlaybackSelector((playback) => getStatus(playback, isShadowingOn));
  const turn = usePlaybackSelector((playback) => playback.shadowingTurn);
  const repeatLabel = usePlaybackSelector(({ shadowingPhase, isLooping, repeatNumber }) => {
    if (!shadowingPhase) return null;
    return isLooping ? 'Looping' : `Repeat ${repeatNumber} of ${repeatCount}`;
  });
  // An announcement of the listening phase would cover the start of the line.
  const needsLearner = status === 'speaking' || status === 'autoplayBlocked';
  useAnnouncement(needsLearner ? STATUS_MESSAGES[status].title : undefined);
  if (!status) return null;

  const { icon, title } = STATUS_MESSAGES[status];
  const { minHeight, iconSize, countdownSize, titleScale, detailScale } =
    SIZES[size === 'large' && isWideWindow ? 'large' : defaultSize];
  const color = turn ? 'onPrimary' : 'text';
  return (
    <View style={[styles.strip, turn && styles.turnStrip, { minHeight }, style]}>
      <View style={[styles.symbol, { width: countdownSize }]}>
        {turn ? (
          <TurnCountdown key={turn.endsAt} turn={turn} size={countdownSize} />
        ) : (
          <Icon name={icon} size={iconSize} />
        )}
      </View>
      <AppText variant="sectionTitle" color={color} scale={titleScale} style={styles.title}>
        {title}
      </AppText>
      {repeatLabel !== null && (
        <AppText variant="bodyStrong" color={turn ? color : 'textSecondary'} scale={detailScale}>
          {repeatLabel}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    backgroundColor: colors.tint,
    borderRadius: radii.row,
  },
  turnStrip: { backgroundColor: colors.primary },
  symbol: { alignItems: 'center' },
  title: { flex: 1 },
}));
