import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii, spacing } from '@/theme';

import { PressableSurface } from './PressableSurface';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.transition }) },
    ],
  }));
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={spacing.sm}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.trackOn]}
    >
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    backgroundColor: colors.tintStrong,
    borderRadius: radii.pill,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
