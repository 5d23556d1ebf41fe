import type { PlaybackLine, PlaybackState } from './types';

// Subtitles often end slightly before the speech does.
const LINE_END_PADDING_MS = 250;

/** Returns the last line that starts at or before `timeMs`, or 0 if none does. */
export function findLineIndex(lines: readonly PlaybackLine[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = lines.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getLine(lines, middleIndex).startMs <= timeMs) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

export function getLine(lines: readonly PlaybackLine[], lineIndex: number): PlaybackLine {
  const line = lines[lineIndex];
  if (!line) {
    throw new RangeError(
      `lineIndex is out of range: lineIndex=${lineIndex}, length=${lines.length}`,
    );
  }
  return line;
}

export function getCurrentLine(state: PlaybackState): PlaybackLine {
  return getLine(state.lines, state.lineIndex);
}

/** Returns when the current line finishes. A mode that pauses there adds padding, if it fits. */
export function getLineFinishMs(state: PlaybackState): number {
  const { endMs } = getCurrentLine(state);
  if (state.options.practiceMode === 'continuous') return endMs;
  const nextStartMs = state.lines[state.lineIndex + 1]?.startMs ?? Infinity;
  return Math.min(endMs + LINE_END_PADDING_MS, nextStartMs);
}

export function isBeforeFirstLine(state: PlaybackState): boolean {
  return state.positionMs < getLine(state.lines, 0).startMs;
}

/** Returns the next time at which a line starts or finishes, or null after the last line. */
export function getNextBoundaryMs(state: PlaybackState): number | null {
  if (isBeforeFirstLine(state)) return getCurrentLine(state).startMs;
  if (!state.isLineFinished) return getLineFinishMs(state);
  return state.lines[state.lineIndex + 1]?.startMs ?? null;
}
