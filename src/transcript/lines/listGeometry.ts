import type { FlashListRef } from '@shopify/flash-list';

import type { TranscriptLine } from '@/api/types';

// Leaves room for the previous line above the current one.
const SPACE_ABOVE_LINE_RATIO = 0.35;

export type LineList = FlashListRef<TranscriptLine>;

/** The scroll offset that shows a line. It changes as the list measures the rows above it. */
export function getLineOffset(list: LineList, lineIndex: number): number {
  const { y = 0, height = 0 } = list.getLayout(lineIndex) ?? {};
  const spareHeight = Math.max(0, list.getWindowSize().height - height);
  const offset = list.getFirstItemOffset() + y - spareHeight * SPACE_ABOVE_LINE_RATIO;
  return Math.max(0, Math.round(offset));
}

export function getFooterOffset(list: LineList): number {
  return Math.round(list.getFirstItemOffset() + list.getChildContainerDimensions().height);
}

export function isLineVisible(list: LineList, lineIndex: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return startIndex <= lineIndex && lineIndex <= endIndex;
}
