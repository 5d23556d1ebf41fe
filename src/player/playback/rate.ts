// The player has no event for a rejected rate, so the rate is read back after a timeout.
import type { Transition } from './types';

const RATE_TIMEOUT_MS = 1500;

export function applyRate({ state, commands }: Transition): void {
  commands.push({ type: 'setRate', rate: state.options.playbackRate });
  // Loading resets the rate, so it is applied again and checked once the video has started.
  if (state.engineKind !== 'video' || !state.hasStarted) return;
  state.rateCheck = 'awaitingChange';
  commands.push({ type: 'startTimer', event: { type: 'rateTimedOut' }, delayMs: RATE_TIMEOUT_MS });
}

export function handleRateTimeout({ state, commands }: Transition): void {
  if (state.rateCheck !== 'awaitingChange') return;
  state.rateCheck = 'awaitingReport';
  commands.push({ type: 'requestReport' });
}

export function checkReportedRate({ state, commands }: Transition, rate: number): void {
  if (rate === state.options.playbackRate) {
    state.rateCheck = null;
  } else if (state.rateCheck === 'awaitingReport') {
    state.rateCheck = null;
    state.options = { ...state.options, playbackRate: 1 };
    commands.push({ type: 'setRate', rate: 1 }, { type: 'notifyRateRejected' });
  }
}
