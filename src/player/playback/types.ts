import type { TranscriptLine } from '@/api/types';
import type { Settings } from '@/settings/settingsSlice';

export type PlaybackLine = Pick<TranscriptLine, 'startMs' | 'endMs' | 'thai'>;

export type PlaybackOptions = Pick<
  Settings,
  'playbackRate' | 'practiceMode' | 'shadowingRepeatCount'
>;

/** What produces the sound: the embedded player or the device's Thai voice. */
export type EngineKind = 'video' | 'voice';

export type PlayerState = 'unstarted' | 'buffering' | 'playing' | 'paused' | 'ended';

export interface PlayerReport {
  playerState: PlayerState;
  timeMs: number;
  rate: number;
}

export interface PlaybackState {
  lines: readonly PlaybackLine[];
  options: PlaybackOptions;
  isLooping: boolean;
  /** False in the background and under another screen. */
  isVisible: boolean;
  suspension: { shouldResume: boolean } | null;

  engineKind: EngineKind | null;
  /** Whether the attached engine has played yet. */
  hasStarted: boolean;
  /** Whether the engine is meant to be playing; `playerState` follows after a delay. */
  shouldPlay: boolean;
  playerState: PlayerState;
  isAutoplayBlocked: boolean;
  rateCheck: 'awaitingChange' | 'awaitingReport' | null;
  /** The time at which the player page reports without waiting for its interval. */
  boundaryMs: number | null;
  /** When the engine was sent to `positionMs`; null once it has arrived. */
  seekStartedAt: number | null;

  positionMs: number;
  /** The last line that started at or before `positionMs`; 0 before the first line. */
  lineIndex: number;
  /** Whether this pass has reached the line's end, so that the end is handled once. */
  isLineFinished: boolean;
  /** Why playback is stopped at the end of the line. `turn` is shadowing's "Your turn". */
  lineStop: { kind: 'paused' } | ShadowingTurn | null;
  /** The shadowing pass over the line, from 1. */
  repeatNumber: number;
  /** How many seeks the learner has requested. Loop's and shadowing's seeks do not count. */
  seekRequestCount: number;
  hasEnded: boolean;
}

export interface ShadowingTurn {
  kind: 'turn';
  durationMs: number;
  endsAt: number;
}

export type TimerEvent = { type: 'turnTimedOut' } | { type: 'rateTimedOut' };

export type PlaybackEvent =
  | { type: 'playRequested' }
  | { type: 'pauseRequested' }
  | { type: 'lineRequested'; lineIndex: number }
  | { type: 'replayRequested' }
  | { type: 'previousRequested' }
  | { type: 'nextRequested' }
  | { type: 'loopToggled' }
  | { type: 'suspended' }
  | { type: 'resumed' }
  | { type: 'optionsChanged'; options: PlaybackOptions }
  | { type: 'visibilityChanged'; isVisible: boolean }
  | { type: 'engineAttached'; engineKind: EngineKind; shouldAutoplay: boolean }
  | { type: 'engineDetached' }
  | { type: 'playerReported'; report: PlayerReport }
  | { type: 'autoplayBlocked' }
  | { type: 'lineSpoken' }
  | TimerEvent;

export type EngineCommand =
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'playFrom'; timeMs: number }
  | { type: 'cue'; timeMs: number }
  | { type: 'setRate'; rate: number }
  | { type: 'setBoundary'; timeMs: number | null }
  | { type: 'requestReport' };

export type PlaybackCommand =
  | EngineCommand
  | { type: 'startTimer'; event: TimerEvent; delayMs: number }
  | { type: 'notifyRateRejected' };

/** One event's result while it is computed. Rules write to `state`, which is a copy. */
export interface Transition {
  state: PlaybackState;
  commands: PlaybackCommand[];
  now: number;
}
