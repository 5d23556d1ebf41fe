import type { FlashListRef } from '@shopify/flash-list';
import type { NativeScrollEvent } from 'react-native';

import type { TranscriptLine } from '@/api/types';
import { spacing } from '@/theme';

export type LineList = FlashListRef<TranscriptLine>;

/**
 * The scroll offset that shows a line, below the previous line if both fit. It changes as the list
 * measures the rows above.
 */
export function getLineOffset(list: LineList, lineIndex: number): number {
  const { y = 0, height = 0 } = list.getLayout(lineIndex) ?? {};
  const previousHeight = list.getLayout(lineIndex - 1)?.height ?? 0;
  const fitsBothLines = spacing.xs + previousHeight + height <= list.getWindowSize().height;
  const topY = fitsBothLines ? y - previousHeight : y;
  return Math.max(0, Math.round(list.getFirstItemOffset() + topY - spacing.xs));
}

export function getFooterOffset(list: LineList): number {
  return Math.round(list.getFirstItemOffset() + list.getChildContainerDimensions().height);
}

export function isLineVisible(list: LineList, lineIndex: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return startIndex <= lineIndex && lineIndex <= endIndex;
}

/** The distance to `targetOffset`, or to the end of the list if it cannot scroll that far. */
export function getRemainingDistance(event: NativeScrollEvent, targetOffset: number): number {
  const maxOffset = Math.max(0, event.contentSize.height - event.layoutMeasurement.height);
  return Math.abs(Math.min(targetOffset, maxOffset) - event.contentOffset.y);
}
