// What happens at the end of a line: loop, pause after each line and shadowing.
import { getCurrentLine } from './timeline';
import { continueAfterLine, pausePlayback, playLine } from './transport';
import type { PlaybackState, Transition } from './types';

const TURN_REACTION_SEC = 1;
const MAX_TURN_SEC = 30;

/** The learner gets as long as the line takes at the current rate, plus time to react. */
function getTurnDurationMs(state: PlaybackState): number {
  const { startMs, endMs } = getCurrentLine(state);
  const lineSec = (endMs - startMs) / 1000 / state.options.playbackRate;
  return Math.min(Math.ceil(lineSec) + TURN_REACTION_SEC, MAX_TURN_SEC) * 1000;
}

function startTurn(transition: Transition): void {
  const { state, commands, now } = transition;
  const durationMs = getTurnDurationMs(state);
  pausePlayback(transition);
  state.lineStop = { kind: 'turn', durationMs, endsAt: now + durationMs };
  commands.push({ type: 'startTimer', event: { type: 'turnTimedOut' }, delayMs: durationMs });
}

export function finishTurn(transition: Transition): void {
  const { state } = transition;
  if (state.lineStop?.kind !== 'turn') return;
  const { practiceMode, shadowingRepeatCount } = state.options;
  if (state.isLooping) {
    playLine(transition, state.lineIndex);
  } else if (practiceMode === 'shadowing' && state.repeatNumber < shadowingRepeatCount) {
    state.repeatNumber += 1;
    playLine(transition, state.lineIndex);
  } else {
    continueAfterLine(transition);
  }
}

export function finishLine(transition: Transition): void {
  const { state } = transition;
  const { practiceMode } = state.options;
  state.isLineFinished = true;
  if (practiceMode === 'continuous' && !state.isLooping) return;

  if (practiceMode === 'pauseAfterLine' || !state.shouldPlay) {
    pausePlayback(transition);
    state.lineStop = { kind: 'paused' };
  } else if (practiceMode === 'shadowing') {
    startTurn(transition);
  } else {
    playLine(transition, state.lineIndex);
  }
}

export function toggleLoop(transition: Transition): void {
  const { state } = transition;
  state.isLooping = !state.isLooping;
  const isPlayingGap = state.shouldPlay && state.isLineFinished;
  if (state.isLooping && isPlayingGap) playLine(transition, state.lineIndex);
}

export function applyPracticeMode(transition: Transition): void {
  const { state } = transition;
  if (state.options.practiceMode === 'shadowing') {
    state.repeatNumber = 1;
    playLine(transition, state.hasEnded ? 0 : state.lineIndex);
  } else {
    finishTurn(transition);
  }
}
