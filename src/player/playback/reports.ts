// Interprets the embedded player's reports, whose times can be stale, early or discontinuous.
import { finishLine, finishTurn } from './practice';
import { applyRate, checkReportedRate } from './rate';
import { findLineIndex, getLineFinishMs } from './timeline';
import { endPlayback, pausePlayback, setPosition, startPlayback } from './transport';
import type { PlayerReport, PlayerState, Transition } from './types';

/** Reported times differ from the true time by less than this, in either direction. */
const TIME_TOLERANCE_MS = 50;
/** A seek to an unbuffered time lands on the previous keyframe, at most this much earlier. */
const MAX_KEYFRAME_OFFSET_MS = 2500;
const SEEK_TIMEOUT_MS = 1500;
/** A larger step between two reports is an ad or a seek in the player's own controls. */
const MAX_CONTINUOUS_STEP_MS = 1500;

function isAdvancing(playerState: PlayerState): boolean {
  return playerState === 'playing' || playerState === 'buffering';
}

export function handleReport(transition: Transition, report: PlayerReport): void {
  const previousPlayerState = transition.state.playerState;
  transition.state.playerState = report.playerState;
  if (report.playerState !== previousPlayerState)
    handleStateChange(transition, previousPlayerState);
  checkReportedRate(transition, report.rate);
  if (isTimeReliable(transition, report.timeMs)) {
    transition.state.seekStartedAt = null;
    handleTime(transition, report.timeMs);
  }
}

function handleStateChange(transition: Transition, previousPlayerState: PlayerState): void {
  const { state } = transition;
  if (state.playerState === 'ended') handleVideoEnd(transition);
  else if (!isAdvancing(state.playerState)) state.shouldPlay = false;
  else if (!state.isVisible) pausePlayback(transition);
  else if (!isAdvancing(previousPlayerState)) handleVideoStart(transition);
  // A pause sent during buffering may have been dropped.
  else if (!state.shouldPlay) pausePlayback(transition);

  if (state.playerState !== 'playing') return;
  state.isAutoplayBlocked = false;
  if (!state.hasStarted) {
    state.hasStarted = true;
    applyRate(transition);
  }
}

/** The start was either commanded or a tap inside the player, which also ends a line stop. */
function handleVideoStart(transition: Transition): void {
  const { state } = transition;
  if (state.lineStop?.kind === 'turn') finishTurn(transition);
  else if (state.lineStop) startPlayback(transition);
  state.shouldPlay = true;
  state.hasEnded = false;
}

function handleVideoEnd(transition: Transition): void {
  const { state, now } = transition;
  // The video can end while a seek away from the end is on its way to the player.
  if (state.seekStartedAt !== null && now - state.seekStartedAt < SEEK_TIMEOUT_MS) {
    state.shouldPlay = false;
    return;
  }
  const isRepeating = state.isLooping || state.options.practiceMode === 'shadowing';
  if (isRepeating && !state.isLineFinished) finishLine(transition);
  else if (!isRepeating || !state.lineStop) endPlayback(state);
}

function isTimeReliable({ state, now }: Transition, timeMs: number): boolean {
  const { hasStarted, playerState, positionMs, seekStartedAt } = state;
  if (!hasStarted || playerState === 'unstarted' || playerState === 'ended') return false;
  if (seekStartedAt === null) return true;
  if (playerState === 'buffering') return false;

  const offsetMs = timeMs - positionMs;
  if (offsetMs < 0 && offsetMs >= -MAX_KEYFRAME_OFFSET_MS) return false;
  // The player cannot be further past the target than the time that has passed since the seek.
  const elapsedMs = now - seekStartedAt;
  const hasArrived = offsetMs >= 0 && offsetMs <= elapsedMs + TIME_TOLERANCE_MS;
  return hasArrived || elapsedMs >= SEEK_TIMEOUT_MS;
}

function handleTime(transition: Transition, timeMs: number): void {
  const { state } = transition;
  const stepMs = timeMs - state.positionMs;
  if (stepMs < -TIME_TOLERANCE_MS || stepMs > MAX_CONTINUOUS_STEP_MS) {
    setPosition(state, timeMs);
    return;
  }
  state.positionMs = Math.max(state.positionMs, timeMs);
  if (!state.isLineFinished && state.positionMs >= getLineFinishMs(state)) finishLine(transition);
  const hasEnteredNextLine = findLineIndex(state.lines, state.positionMs) !== state.lineIndex;
  if (hasEnteredNextLine && !state.lineStop) setPosition(state, state.positionMs);
}
