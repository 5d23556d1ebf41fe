import { isBeforeFirstLine } from './timeline';
import { isRunning } from './transport';
import type { EngineKind, PlaybackState, ShadowingTurn } from './types';

/** What the interface shows. It has no time, so it stays the same throughout a line. */
export interface PlaybackSnapshot {
  /** Null between lines. A line stays active while playback is stopped at its end. */
  activeLineIndex: number | null;
  /** The active line or the one just played; 0 before the first line. */
  currentLineIndex: number;
  /** Null while there is nothing to play with: loading, offline or unavailable. */
  engineKind: EngineKind | null;
  isPlaying: boolean;
  hasEnded: boolean;
  /** No line is left to play, although the video may continue. */
  hasFinishedLines: boolean;
  isLooping: boolean;
  isAutoplayBlocked: boolean;
  shadowingPhase: 'listening' | 'speaking' | null;
  shadowingTurn: ShadowingTurn | null;
  repeatNumber: number;
  seekRequestCount: number;
}

export function buildSnapshot(state: PlaybackState): PlaybackSnapshot {
  const isInGap = isBeforeFirstLine(state) || (state.isLineFinished && !state.lineStop);
  const isLastLineFinished = state.isLineFinished && state.lineIndex === state.lines.length - 1;
  const isPlaying = state.hasStarted && isRunning(state);
  const isShadowing = isPlaying && state.options.practiceMode === 'shadowing';
  const shadowingTurn = state.lineStop?.kind === 'turn' ? state.lineStop : null;
  const shadowingPhase = shadowingTurn ? 'speaking' : 'listening';
  return {
    activeLineIndex: isInGap ? null : state.lineIndex,
    currentLineIndex: state.lineIndex,
    engineKind: state.engineKind,
    isPlaying,
    hasEnded: state.hasEnded,
    hasFinishedLines: state.hasEnded || isLastLineFinished,
    isLooping: state.isLooping,
    isAutoplayBlocked: state.isAutoplayBlocked,
    shadowingPhase: isShadowing ? shadowingPhase : null,
    shadowingTurn,
    repeatNumber: Math.min(state.repeatNumber, state.options.shadowingRepeatCount),
    seekRequestCount: state.seekRequestCount,
  };
}
