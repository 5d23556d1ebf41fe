import type { Settings } from '@/settings/settingsSlice';

type PlaybackRate = Settings['playbackRate'];

export const PLAYBACK_RATES: readonly PlaybackRate[] = [1, 0.75, 0.5];

/** Returns the next slower rate, or 1 after the slowest. */
export function getNextRate(rate: PlaybackRate): PlaybackRate {
  return PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? 1;
}

export function formatRate(rate: PlaybackRate): string {
  return `${rate}×`;
}
