import { shallowEqual } from 'react-redux';

import { createPlaybackState, type PlaybackSetup, reducePlayback } from './reducePlayback';
import { buildSnapshot, type PlaybackSnapshot } from './snapshot';
import type {
  EngineCommand,
  EngineKind,
  PlaybackCommand,
  PlaybackEvent,
  PlaybackLine,
  TimerEvent,
} from './types';

interface PlaybackEngine {
  kind: EngineKind;
  runCommand: (command: EngineCommand) => void;
}

export interface PlaybackController {
  lines: readonly PlaybackLine[];
  getSnapshot: () => PlaybackSnapshot;
  /** Calls `listener` when the snapshot changes. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
  dispatch: (event: PlaybackEvent) => void;
  /** Sends commands to `engine` until the returned function is called. */
  attachEngine: (engine: PlaybackEngine, options: { shouldAutoplay: boolean }) => () => void;

  startPlayback: () => void;
  pausePlayback: () => void;
  seekToLine: (lineIndex: number) => void;
  replayLine: () => void;
  seekToPreviousLine: () => void;
  seekToNextLine: () => void;
  toggleLoop: () => void;
  /** Pauses until `resumePlayback`, which plays only if playback was under way. */
  suspendPlayback: () => void;
  resumePlayback: () => void;
}

/** Holds the playback state and runs the commands that `reducePlayback` returns. */
export function createPlaybackController(
  setup: PlaybackSetup,
  onRateRejected: () => void,
): PlaybackController {
  let state = createPlaybackState(setup);
  let snapshot = buildSnapshot(state);
  let attachedEngine: PlaybackEngine | null = null;
  const listeners = new Set<() => void>();
  const timers = new Map<TimerEvent['type'], ReturnType<typeof setTimeout>>();

  function startTimer(event: TimerEvent, delayMs: number): void {
    clearTimeout(timers.get(event.type));
    const timer = setTimeout(() => dispatch(event), delayMs);
    timers.set(event.type, timer);
  }

  function runCommand(command: PlaybackCommand): void {
    if (command.type === 'startTimer') startTimer(command.event, command.delayMs);
    else if (command.type === 'notifyRateRejected') onRateRejected();
    else attachedEngine?.runCommand(command);
  }

  function dispatch(event: PlaybackEvent): void {
    const transition = reducePlayback(state, event, Date.now());
    state = transition.state;
    transition.commands.forEach(runCommand);

    const nextSnapshot = buildSnapshot(state);
    if (shallowEqual(snapshot, nextSnapshot)) return;
    snapshot = nextSnapshot;
    listeners.forEach((listener) => listener());
  }

  return {
    lines: setup.lines,
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dispatch,
    attachEngine(engine, { shouldAutoplay }) {
      attachedEngine = engine;
      dispatch({ type: 'engineAttached', engineKind: engine.kind, shouldAutoplay });
      return function detachEngine() {
        attachedEngine = null;
        timers.forEach((timer) => clearTimeout(timer));
        dispatch({ type: 'engineDetached' });
      };
    },
    startPlayback: () => dispatch({ type: 'playRequested' }),
    pausePlayback: () => dispatch({ type: 'pauseRequested' }),
    seekToLine: (lineIndex) => dispatch({ type: 'lineRequested', lineIndex }),
    replayLine: () => dispatch({ type: 'replayRequested' }),
    seekToPreviousLine: () => dispatch({ type: 'previousRequested' }),
    seekToNextLine: () => dispatch({ type: 'nextRequested' }),
    toggleLoop: () => dispatch({ type: 'loopToggled' }),
    suspendPlayback: () => dispatch({ type: 'suspended' }),
    resumePlayback: () => dispatch({ type: 'resumed' }),
  };
}
