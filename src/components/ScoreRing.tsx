import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/theme';

import { AppText } from './AppText';

const SIZE = 112;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export interface Score {
  /** From 0 to 1. */
  fraction: number;
  /** Follows the percentage, as in "80% correct". */
  label: string;
}

export function ScoreRing({ fraction, label, scale }: Score & { scale: number }): ReactNode {
  const colors = useColors();
  const size = SIZE * scale;
  const percentage = `${Math.round(fraction * 100)}%`;
  return (
    <View accessible role="img" aria-label={`${percentage} ${label}`} style={styles.ring}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Circle {...RING_PROPS} stroke={colors.tint} />
        <Circle
          {...RING_PROPS}
          stroke={colors.primary}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      {/* The text has to stay inside the ring, so it ignores the system text size. */}
      <View style={styles.text}>
        <AppText variant="headline" scale={scale} allowFontScaling={false}>
          {percentage}
        </AppText>
        <AppText variant="badge" color="textMuted" scale={scale} allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  text: { position: 'absolute', alignItems: 'center' },
});
