import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii, spacing } from '@/theme';

import { PANE_GRAPHIC_SIZE } from '../PaneMessage';

const BAR_HEIGHTS = [12, 22, 34, 24, 40, 48, 30, 42, 26, 34, 20, 12];
const BAR_PERIODS_MS = [320, 440, 380, 520, 290];
const RESTING_SCALE = 0.45;

/** A decorative sound wave that moves while the voice speaks. */
export function Waveform({ isAnimated }: { isAnimated: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.waveform}>
      {BAR_HEIGHTS.map((height, index) => (
        <WaveformBar key={index} index={index} height={height} isAnimated={isAnimated} />
      ))}
    </View>
  );
}

interface WaveformBarProps {
  index: number;
  height: number;
  isAnimated: boolean;
}

function WaveformBar({ index, height, isAnimated }: WaveformBarProps): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(RESTING_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    const duration = BAR_PERIODS_MS[index % BAR_PERIODS_MS.length];
    const restAnimation = withTiming(RESTING_SCALE, { duration: durationsMs.transition });
    const pulseAnimation = withRepeat(withTiming(1, { duration }), -1, true);
    scale.set(isAnimated ? withSequence(restAnimation, pulseAnimation) : restAnimation);
  }, [index, isAnimated, scale]);

  return <Animated.View style={[styles.bar, { height }, scaleStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  waveform: {
    height: PANE_GRAPHIC_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  bar: { width: 4, backgroundColor: colors.onVideo, borderRadius: radii.pill },
}));
