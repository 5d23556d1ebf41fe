import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 480;

/** Whether the controls must shrink to leave room for a line: split screen, a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
