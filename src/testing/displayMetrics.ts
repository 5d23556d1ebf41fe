import type { DisplayMetrics } from '@/player/layout/posture';

/** A full-screen window. */
export function buildDisplayMetrics(
  width: number,
  height: number,
  overrides: Partial<DisplayMetrics> = {},
): DisplayMetrics {
  return {
    windowSize: { width, height },
    screenSize: { width, height },
    orientation: width > height ? 'landscape' : 'portrait',
    hasBeenUnfolded: false,
    ...overrides,
  };
}
