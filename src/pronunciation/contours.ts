import type { Tone } from '@/api/types';

export const CONTOUR_WIDTH = 44;
export const CONTOUR_HEIGHT = 32;

// Pitch over time, after the Chao tone numbers 33, 21, 51, 45 and 114. Each row holds the x and y
// of the four points of a cubic Bézier curve.
const CONTOUR_COORDINATES: Record<Tone, number[]> = {
  mid: [4, 16, 16, 16, 28, 16, 40, 16],
  low: [4, 21, 15, 25, 27, 27.5, 40, 28],
  falling: [4, 8, 18, -1, 30, 6, 40, 27],
  high: [4, 12, 19, 12, 31, 9, 40, 3],
  rising: [4, 22, 16, 33, 29, 28, 40, 6],
};

/** The SVG path of the tone's pitch, stretched to `width` by `height`. */
export function buildContourPath(tone: Tone, width: number, height: number): string {
  const [startX, startY, ...curveCoordinates] = CONTOUR_COORDINATES[tone].map((value, index) =>
    index % 2 === 0 ? (value * width) / CONTOUR_WIDTH : (value * height) / CONTOUR_HEIGHT,
  );
  return `M${startX} ${startY} C${curveCoordinates.join(' ')}`;
}
