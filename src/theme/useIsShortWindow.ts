import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 640;

/** True on a small phone, on a phone in landscape and in split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
