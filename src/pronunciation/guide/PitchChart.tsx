import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/api/types';
import { SectionLabel } from '@/components/SectionLabel';
import { createThemedStyles, radii, spacing, useColors } from '@/theme';

import { buildContourPath } from '../contours';
import { TONES } from '../tones';

const CHART_WIDTH = 260;
const CHART_HEIGHT = 120;

/** The pitch of `tone`, drawn over the other four tones for comparison. */
export function PitchChart({ tone }: { tone: Tone }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tonesInDrawingOrder = [...TONES.filter((otherTone) => otherTone !== tone), tone];
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.axis}>
        <SectionLabel>High</SectionLabel>
        <SectionLabel>Mid</SectionLabel>
        <SectionLabel>Low</SectionLabel>
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
          {tonesInDrawingOrder.map((drawnTone) => (
            <Path
              key={drawnTone}
              d={buildContourPath(drawnTone, CHART_WIDTH, CHART_HEIGHT)}
              fill="none"
              stroke={drawnTone === tone ? colors[tone] : colors.tintStrong}
              strokeWidth={drawnTone === tone ? 7 : 1.5}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
  axis: { justifyContent: 'space-between', paddingVertical: spacing.sm },
  plot: { flex: 1, aspectRatio: CHART_WIDTH / CHART_HEIGHT },
}));
