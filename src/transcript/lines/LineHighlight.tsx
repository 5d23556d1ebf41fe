import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii, shadows } from '@/theme';

/** The card that fades in behind the active line. */
export function LineHighlight({ isActive }: { isActive: boolean }): ReactNode {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0, {
      duration: isActive ? durationsMs.press : durationsMs.transition,
    }),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, fadeStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    backgroundColor: colors.surface,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radii.row,
    boxShadow: shadows.card,
  },
}));
