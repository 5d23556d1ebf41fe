import type { ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import type { Tone } from '@/api/types';
import { type ColorName, useColors } from '@/theme';

import { buildContourPath, CONTOUR_HEIGHT, CONTOUR_WIDTH } from './contours';

interface ToneContourProps {
  tone: Tone;
  width?: number;
  color?: ColorName;
}

/** The tone's pitch, drawn over a dotted line at the speaker's middle pitch. */
export function ToneContour({
  tone,
  width = CONTOUR_WIDTH,
  color = tone,
}: ToneContourProps): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * CONTOUR_HEIGHT) / CONTOUR_WIDTH}
      viewBox={`0 0 ${CONTOUR_WIDTH} ${CONTOUR_HEIGHT}`}
    >
      <Line
        x1={1}
        x2={CONTOUR_WIDTH}
        y1={CONTOUR_HEIGHT / 2}
        y2={CONTOUR_HEIGHT / 2}
        stroke={colors.tintStrong}
        strokeDasharray="2 3"
      />
      <Path
        d={buildContourPath(tone, CONTOUR_WIDTH, CONTOUR_HEIGHT)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
