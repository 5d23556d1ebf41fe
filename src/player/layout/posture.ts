export const NARROW_WINDOW_WIDTH = 500;
const MIN_UNFOLDED_SIDE = 600;
// System bars take less than a fifth of the screen; another app takes more.
const MIN_FULL_SCREEN_AREA_RATIO = 0.8;
// Ordinary phones lie between these aspect ratios, and foldables' cover screens outside them.
const MAX_WIDE_COVER_ASPECT_RATIO = 1.6;
const MIN_TALL_COVER_ASPECT_RATIO = 2.3;

type WindowClass = 'split' | 'unfolded' | 'cover' | 'phone';
export type DeviceOrientation = 'portrait' | 'landscape';
export type Posture = `${WindowClass}:${DeviceOrientation}`;

export interface Size {
  width: number;
  height: number;
}

export interface DisplayMetrics {
  windowSize: Size;
  screenSize: Size;
  orientation: DeviceOrientation;
  hasBeenUnfolded: boolean;
}

export function isUnfoldedSize({ width, height }: Size): boolean {
  return Math.min(width, height) >= MIN_UNFOLDED_SIDE;
}

function isSplitScreen({ windowSize, screenSize }: DisplayMetrics): boolean {
  const areaRatio = (windowSize.width * windowSize.height) / (screenSize.width * screenSize.height);
  return areaRatio < MIN_FULL_SCREEN_AREA_RATIO;
}

function isCoverScreen({ windowSize, hasBeenUnfolded }: DisplayMetrics): boolean {
  const shortSide = Math.min(windowSize.width, windowSize.height);
  const aspectRatio = Math.max(windowSize.width, windowSize.height) / shortSide;
  const hasCoverShape =
    aspectRatio <= MAX_WIDE_COVER_ASPECT_RATIO || aspectRatio >= MIN_TALL_COVER_ASPECT_RATIO;
  return shortSide < NARROW_WINDOW_WIDTH && (hasCoverShape || hasBeenUnfolded);
}

export function getWindowClass(display: DisplayMetrics): WindowClass {
  if (isSplitScreen(display)) return 'split';
  if (isUnfoldedSize(display.windowSize)) return 'unfolded';
  return isCoverScreen(display) ? 'cover' : 'phone';
}

export function getPosture(display: DisplayMetrics): Posture {
  return `${getWindowClass(display)}:${display.orientation}`;
}
