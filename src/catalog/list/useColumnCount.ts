import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideWindow } from '@/theme';

const MIN_COLUMN_WIDTH = 225;

export function useColumnCount(): number {
  const insets = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - insets.left - insets.right;
  return useIsWideWindow() ? Math.floor(availableWidth / MIN_COLUMN_WIDTH) : 1;
}
