import type { EdgeInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import type { Layout } from './layoutRules';
import type { Size } from './posture';
import { MIN_PLAYER_SIZE } from '../video/playerSize';

const VIDEO_ASPECT_RATIO = 16 / 9;
const MAX_STACKED_VIDEO_HEIGHT_RATIO = 0.36;
const HEADER_HEIGHT = 56;
const VERTICAL_HEADER_WIDTH = 52;
const MIN_CONTROLS_WIDTH = 328;
const MIN_CONTROLS_HEIGHT = 56;
// One transcript line and the controls.
const MIN_STUDY_HEIGHT = 220;
const VIDEO_COLUMN_WIDTH_RATIO = 0.52;
const MIN_SPACIOUS_HEIGHT = 500;

/** A rectangle in window coordinates. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** The regions of the Lesson screen. They lie in the safe area and never overlap. */
export interface LessonFrames {
  header: Frame;
  video: Frame;
  /** The transcript, sheets and toasts, and the controls unless there is a `details` frame. */
  study: Frame;
  /** Side by side only: the lesson's details and the controls, below the video. */
  details?: Frame;
}

function splitAtHeight(frame: Frame, height: number): [upper: Frame, lower: Frame] {
  return [
    { ...frame, height },
    { ...frame, top: frame.top + height, height: frame.height - height },
  ];
}

function splitAtWidth(frame: Frame, width: number): [left: Frame, right: Frame] {
  return [
    { ...frame, width },
    { ...frame, left: frame.left + width, width: frame.width - width },
  ];
}

function fitVideoHeight(width: number, maxHeight: number): number {
  return Math.max(MIN_PLAYER_SIZE, Math.round(Math.min(width / VIDEO_ASPECT_RATIO, maxHeight)));
}

/** Stacks the header and the video, or puts them in one row if `minRemainderHeight` requires it. */
function splitColumn(
  column: Frame,
  maxVideoHeight: number,
  minRemainderHeight: number,
): { header: Frame; video: Frame; remainder: Frame } {
  const availableHeight = column.height - HEADER_HEIGHT - minRemainderHeight;
  if (availableHeight < MIN_PLAYER_SIZE) {
    const [row, remainder] = splitAtHeight(column, MIN_PLAYER_SIZE);
    const [header, video] = splitAtWidth(row, VERTICAL_HEADER_WIDTH);
    return { header, video, remainder };
  }
  const videoHeight = fitVideoHeight(column.width, Math.min(maxVideoHeight, availableHeight));
  const [header, body] = splitAtHeight(column, HEADER_HEIGHT);
  const [video, remainder] = splitAtHeight(body, videoHeight);
  return { header, video, remainder };
}

function computeStackedFrames(safeArea: Frame): LessonFrames {
  const maxVideoHeight = safeArea.height * MAX_STACKED_VIDEO_HEIGHT_RATIO;
  const { header, video, remainder } = splitColumn(safeArea, maxVideoHeight, MIN_STUDY_HEIGHT);
  return { header, video, study: remainder };
}

function computeSideBySideFrames(safeArea: Frame): LessonFrames {
  const columnWidth = Math.max(
    MIN_CONTROLS_WIDTH,
    Math.round(safeArea.width * VIDEO_COLUMN_WIDTH_RATIO),
  );
  if (safeArea.height < MIN_SPACIOUS_HEIGHT) {
    // The header stays in the video's column, so that the transcript has the full height.
    const [column, study] = splitAtWidth(safeArea, columnWidth);
    const { header, video, remainder } = splitColumn(column, column.height, MIN_CONTROLS_HEIGHT);
    return { header, video, study, details: remainder };
  }
  const [header, body] = splitAtHeight(safeArea, HEADER_HEIGHT);
  const [pane, study] = splitAtWidth(body, columnWidth);
  const column = { ...pane, left: pane.left + spacing.sm, width: pane.width - 2 * spacing.sm };
  const [video, details] = splitAtHeight(column, fitVideoHeight(column.width, column.height / 2));
  return { header, video, study, details };
}

function computeTabletopFrames(safeArea: Frame, hingeTop: number): LessonFrames {
  const [video, lowerHalf] = splitAtHeight(safeArea, hingeTop - safeArea.top);
  const [header, study] = splitAtHeight(lowerHalf, HEADER_HEIGHT);
  return { header, video, study };
}

export function computeFrames(layout: Layout, windowSize: Size, insets: EdgeInsets): LessonFrames {
  const safeArea = {
    left: insets.left,
    top: insets.top,
    width: windowSize.width - insets.left - insets.right,
    height: windowSize.height - insets.top - insets.bottom,
  };
  switch (layout) {
    case 'portrait':
    case 'folded':
      return computeStackedFrames(safeArea);
    case 'sideBySide':
      return computeSideBySideFrames(safeArea);
    case 'tabletop':
      return computeTabletopFrames(safeArea, Math.floor(windowSize.height / 2));
  }
}
