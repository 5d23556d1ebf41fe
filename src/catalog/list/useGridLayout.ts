import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideWindow } from '@/theme';

const MIN_VERTICAL_CARD_WIDTH = 225;
/** A phone in landscape has no room for a whole vertical card. */
const MIN_WINDOW_HEIGHT_FOR_VERTICAL_CARDS = 500;

export interface GridLayout {
  columnCount: number;
  hasVerticalCards: boolean;
}

export function useGridLayout(): GridLayout {
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  const { width, height } = useWindowDimensions();
  if (!isWideWindow) return { columnCount: 1, hasVerticalCards: false };
  if (height < MIN_WINDOW_HEIGHT_FOR_VERTICAL_CARDS)
    return { columnCount: 2, hasVerticalCards: false };
  const columnCount = Math.floor((width - insets.left - insets.right) / MIN_VERTICAL_CARD_WIDTH);
  return { columnCount, hasVerticalCards: true };
}
