// Play, pause and seek.
import { findLineIndex, getCurrentLine, getLine } from './timeline';
import type { PlaybackState, Transition } from './types';

/** Whether playback is under way. Shadowing's turn counts, although the engine is paused. */
export function isRunning(state: PlaybackState): boolean {
  return state.shouldPlay || state.lineStop?.kind === 'turn';
}

/** Sets the position without a command to the engine and without handling a line's end. */
export function setPosition(state: PlaybackState, timeMs: number): void {
  const lineIndex = findLineIndex(state.lines, timeMs);
  if (lineIndex !== state.lineIndex) state.repeatNumber = 1;
  state.positionMs = timeMs;
  state.lineIndex = lineIndex;
  state.isLineFinished = timeMs >= getCurrentLine(state).endMs;
  state.lineStop = null;
  state.hasEnded = false;
}

export function playLine({ state, commands, now }: Transition, lineIndex: number): void {
  // A seek can start the player, which must stay silent while it is not visible.
  if (!state.isVisible) return;
  const { startMs } = getLine(state.lines, lineIndex);
  setPosition(state, startMs);
  if (!state.engineKind) return;
  state.shouldPlay = true;
  state.seekStartedAt = now;
  commands.push({ type: 'playFrom', timeMs: startMs });
}

export function startPlayback(transition: Transition): void {
  const { state } = transition;
  if (!state.isVisible || !state.engineKind || (state.hasStarted && isRunning(state))) return;
  const isTurnInterrupted = state.lineStop !== null && state.options.practiceMode === 'shadowing';
  if (isTurnInterrupted || (state.isLooping && state.isLineFinished)) {
    playLine(transition, state.lineIndex);
  } else if (state.hasEnded) {
    playLine(transition, 0);
  } else if (state.isLineFinished) {
    continueAfterLine(transition);
  } else if (state.engineKind === 'voice') {
    // An utterance cannot start in the middle.
    playLine(transition, state.lineIndex);
  } else {
    playVideo(transition);
  }
}

export function continueAfterLine(transition: Transition): void {
  const { state } = transition;
  const nextLine = state.lines[state.lineIndex + 1];
  const isVoice = state.engineKind === 'voice';
  // A pause takes effect late, so the video may already be inside the next line's first syllable.
  if (nextLine && (isVoice || state.positionMs >= nextLine.startMs)) {
    playLine(transition, state.lineIndex + 1);
  } else if (isVoice || state.playerState === 'ended') {
    endPlayback(state);
  } else {
    playVideo(transition);
  }
}

function playVideo({ state, commands }: Transition): void {
  state.lineStop = null;
  state.shouldPlay = true;
  commands.push(
    state.hasStarted ? { type: 'play' } : { type: 'playFrom', timeMs: state.positionMs },
  );
}

export function pausePlayback({ state, commands }: Transition): void {
  state.shouldPlay = false;
  if (state.lineStop) state.lineStop = { kind: 'paused' };
  commands.push({ type: 'pause' });
}

export function endPlayback(state: PlaybackState): void {
  state.shouldPlay = false;
  state.isLineFinished = true;
  state.lineStop = null;
  state.repeatNumber = 1;
  state.hasEnded = true;
}
