import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { formatCount } from '@/components/formatCount';
import { useColors } from '@/theme';

import type { ShadowingTurn } from '../playback/types';

const TICK_INTERVAL_MS = 50;
const RING = { cx: 18, cy: 18, r: 16, strokeWidth: 3, fill: 'none' };
const VIEW_BOX_SIZE = 36;
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The seconds left of the learner's turn, inside a ring that empties. */
export function TurnCountdown({ turn, size }: { turn: ShadowingTurn; size: number }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const remainingMs = Math.max(turn.endsAt - now, 1);
  const remainingSec = Math.ceil(remainingMs / 1000);
  const fraction = (isMotionReduced ? remainingSec * 1000 : remainingMs) / turn.durationMs;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSec, 'second')} left`}
      style={[styles.countdown, { width: size, height: size }]}
    >
      <Svg viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.onPrimary} opacity={0.25} />
        <Circle
          {...RING}
          stroke={colors.onPrimary}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <AppText
        variant="bodyStrong"
        color="onPrimary"
        scale={size / VIEW_BOX_SIZE}
        allowFontScaling={false}
      >
        {remainingSec}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', justifyContent: 'center' },
});
