import { applyPracticeMode, finishLine, finishTurn, toggleLoop } from './practice';
import { applyRate, handleRateTimeout } from './rate';
import { handleReport } from './reports';
import { getCurrentLine, getLine, getNextBoundaryMs, isBeforeFirstLine } from './timeline';
import {
  continueAfterLine,
  isRunning,
  pausePlayback,
  playLine,
  setPosition,
  startPlayback,
} from './transport';
import type {
  EngineKind,
  PlaybackEvent,
  PlaybackLine,
  PlaybackOptions,
  PlaybackState,
  Transition,
} from './types';

export interface PlaybackSetup {
  /** At least one line, ordered and not overlapping. */
  lines: readonly PlaybackLine[];
  startMs: number;
  options: PlaybackOptions;
}

const DETACHED_ENGINE_STATE = {
  engineKind: null,
  hasStarted: false,
  shouldPlay: false,
  playerState: 'unstarted',
  isAutoplayBlocked: false,
  rateCheck: null,
  boundaryMs: null,
  seekStartedAt: null,
} satisfies Partial<PlaybackState>;

export function createPlaybackState({ lines, startMs, options }: PlaybackSetup): PlaybackState {
  const state: PlaybackState = {
    ...DETACHED_ENGINE_STATE,
    lines,
    options,
    isLooping: false,
    isVisible: true,
    suspension: null,
    positionMs: 0,
    lineIndex: 0,
    isLineFinished: false,
    lineStop: null,
    repeatNumber: 1,
    seekRequestCount: 0,
    hasEnded: false,
  };
  setPosition(state, Math.min(startMs, getLine(lines, lines.length - 1).startMs));
  return state;
}

/** Returns the state after `event` and the commands to run. `now` is in epoch milliseconds. */
export function reducePlayback(
  previousState: PlaybackState,
  event: PlaybackEvent,
  now: number,
): Pick<Transition, 'state' | 'commands'> {
  const transition: Transition = { state: { ...previousState }, commands: [], now };
  handleEvent(transition, event);
  updateBoundary(transition);
  return transition;
}

function handleEvent(transition: Transition, event: PlaybackEvent): void {
  const { state } = transition;
  switch (event.type) {
    case 'playRequested':
      return startPlayback(transition);
    case 'pauseRequested':
      if (state.suspension) state.suspension = { shouldResume: false };
      return pausePlayback(transition);
    case 'lineRequested':
      return playRequestedLine(transition, event.lineIndex);
    case 'replayRequested':
      return playRequestedLine(transition, state.lineIndex);
    case 'previousRequested':
      return playRequestedLine(transition, Math.max(state.lineIndex - 1, 0));
    case 'nextRequested':
      return playNextLine(transition);
    case 'loopToggled':
      return toggleLoop(transition);
    case 'suspended':
      state.suspension = { shouldResume: state.suspension?.shouldResume || isRunning(state) };
      return pausePlayback(transition);
    case 'resumed':
      if (state.suspension?.shouldResume && !state.hasEnded) startPlayback(transition);
      state.suspension = null;
      return;
    case 'optionsChanged':
      return changeOptions(transition, event.options);
    case 'visibilityChanged':
      state.isVisible = event.isVisible;
      if (!event.isVisible) pausePlayback(transition);
      return;
    case 'engineAttached':
      return attachEngine(transition, event.engineKind, event.shouldAutoplay);
    case 'engineDetached':
      pausePlayback(transition);
      Object.assign(state, DETACHED_ENGINE_STATE);
      return;
    case 'playerReported':
      return handleReport(transition, event.report);
    case 'autoplayBlocked':
      return awaitTapInPlayer(transition);
    case 'lineSpoken':
      return finishSpokenLine(transition);
    case 'turnTimedOut':
      return finishTurn(transition);
    case 'rateTimedOut':
      return handleRateTimeout(transition);
  }
}

function playRequestedLine(transition: Transition, lineIndex: number): void {
  transition.state.seekRequestCount += 1;
  playLine(transition, lineIndex);
}

function playNextLine(transition: Transition): void {
  const { state } = transition;
  const nextIndex = isBeforeFirstLine(state) ? 0 : state.lineIndex + 1;
  if (nextIndex < state.lines.length) playRequestedLine(transition, nextIndex);
}

function changeOptions(transition: Transition, options: PlaybackOptions): void {
  const previousOptions = transition.state.options;
  transition.state.options = options;
  if (options.playbackRate !== previousOptions.playbackRate) applyRate(transition);
  if (options.practiceMode !== previousOptions.practiceMode) applyPracticeMode(transition);
}

function attachEngine(
  transition: Transition,
  engineKind: EngineKind,
  shouldAutoplay: boolean,
): void {
  const { state, commands, now } = transition;
  state.engineKind = engineKind;
  // Unlike the video, the voice cannot be blocked from starting.
  state.hasStarted = engineKind === 'voice';
  state.seekStartedAt = now;
  if (shouldAutoplay && state.suspension) state.suspension = { shouldResume: true };
  else if (shouldAutoplay) startPlayback(transition);
  if (!state.shouldPlay) commands.push({ type: 'cue', timeMs: state.positionMs });
  applyRate(transition);
}

/** Cues the position, so that the tap starts the video there. */
function awaitTapInPlayer({ state, commands }: Transition): void {
  state.isAutoplayBlocked = true;
  state.hasStarted = false;
  state.shouldPlay = false;
  commands.push({ type: 'cue', timeMs: state.positionMs });
}

function finishSpokenLine(transition: Transition): void {
  const { state } = transition;
  state.positionMs = getCurrentLine(state).endMs;
  finishLine(transition);
  // The video runs on into the next line by itself; the voice has to be sent there.
  if (state.isLineFinished && !state.lineStop) continueAfterLine(transition);
}

function updateBoundary({ state, commands }: Transition): void {
  if (state.engineKind !== 'video') return;
  const boundaryMs = getNextBoundaryMs(state);
  if (boundaryMs === state.boundaryMs) return;
  state.boundaryMs = boundaryMs;
  commands.push({ type: 'setBoundary', timeMs: boundaryMs });
}
