import {
  type DisplayMetrics,
  getPosture,
  getWindowClass,
  isUnfoldedSize,
  NARROW_WINDOW_WIDTH,
  type Size,
} from './posture';

export const LAYOUTS = ['portrait', 'folded', 'sideBySide', 'tabletop'] as const;

export type Layout = (typeof LAYOUTS)[number];

// The header, the video and the column of controls below it.
const MIN_FOLDED_HEIGHT = 640;
// In a narrow window the large controls take two rows of the lower half.
const MIN_NARROW_TABLETOP_HEIGHT = 780;

function fitsSideBySide(size: Size): boolean {
  return isUnfoldedSize(size) || (size.width > size.height && size.width >= NARROW_WINDOW_WIDTH);
}

const FIT_PREDICATES: Record<Layout, (windowSize: Size) => boolean> = {
  portrait: (size) => size.width <= size.height || !fitsSideBySide(size),
  folded: (size) => size.width <= size.height && size.height >= MIN_FOLDED_HEIGHT,
  sideBySide: fitsSideBySide,
  tabletop: (size) => isUnfoldedSize(size) || size.height >= MIN_NARROW_TABLETOP_HEIGHT,
};

/** The layouts that the learner can choose. The list is never empty. */
export function listAvailableLayouts(display: DisplayMetrics): Layout[] {
  if (getWindowClass(display) === 'split' && display.windowSize.width < NARROW_WINDOW_WIDTH) {
    return ['portrait'];
  }
  return LAYOUTS.filter((layout) => FIT_PREDICATES[layout](display.windowSize));
}

/** The default for a device that is held and not propped on a table. */
export function getHandheldLayout(display: DisplayMetrics): Layout {
  if (display.windowSize.width > display.windowSize.height) return 'sideBySide';
  return getWindowClass(display) === 'cover' ? 'folded' : 'portrait';
}

/** The learner's `override` if it fits the window, otherwise the posture's default. */
export function resolveLayout(display: DisplayMetrics, override?: Layout): Layout {
  const availableLayouts = listAvailableLayouts(display);
  if (override && availableLayouts.includes(override)) return override;
  const defaultLayout =
    getPosture(display) === 'unfolded:portrait' ? 'tabletop' : getHandheldLayout(display);
  return availableLayouts.includes(defaultLayout) ? defaultLayout : 'portrait';
}
