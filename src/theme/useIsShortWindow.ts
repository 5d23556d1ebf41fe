import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_HEIGHTS = { playbackControls: 480, tabScreen: 480, wordCard: 640 };

/** Whether the window is too short for `content` at full size, as in landscape or split screen. */
export function useIsShortWindow(content: keyof typeof MIN_WINDOW_HEIGHTS): boolean {
  return useWindowDimensions().height < MIN_WINDOW_HEIGHTS[content];
}
