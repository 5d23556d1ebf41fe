import type { ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import type { Tone } from '@/api/types';
import { type ColorName, useColors } from '@/theme';

const VIEW_BOX_WIDTH = 44;
const VIEW_BOX_HEIGHT = 32;
const MID_PITCH_Y = 16;

// Pitch over time, after the Chao tone numbers 33, 21, 51, 45 and 114.
const CONTOUR_PATHS: Record<Tone, string> = {
  mid: 'M4 16 L40 16',
  low: 'M4 21 Q20 27 40 28',
  falling: 'M4 8 C18 -1 30 6 40 27',
  high: 'M4 12 Q26 12 40 3',
  rising: 'M4 22 C16 33 29 28 40 6',
};

interface ToneContourProps {
  tone: Tone;
  width?: number;
  color?: ColorName;
}

/** The tone's pitch, drawn over a dotted line at the speaker's middle pitch. */
export function ToneContour({
  tone,
  width = VIEW_BOX_WIDTH,
  color = tone,
}: ToneContourProps): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <Line
        x1={1}
        x2={VIEW_BOX_WIDTH}
        y1={MID_PITCH_Y}
        y2={MID_PITCH_Y}
        stroke={colors.tintStrong}
        strokeDasharray="2 3"
      />
      <Path
        d={CONTOUR_PATHS[tone]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
