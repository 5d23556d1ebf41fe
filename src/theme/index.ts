export type { ColorName, Colors } from './colors';
export { createThemedStyles } from './createThemedStyles';
export * from './metrics';
export { type TextVariant, THAI_LINE_HEIGHT_RATIO, typography } from './typography';
export { useColors } from './useColors';
export { useIsShortWindow } from './useIsShortWindow';
export { useIsWideWindow } from './useIsWideWindow';
