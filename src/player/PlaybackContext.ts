import { createContext, use, useSyncExternalStore } from 'react';

import type { PlaybackController } from './playback/createPlaybackController';
import type { PlaybackSnapshot } from './playback/snapshot';

export const PlaybackContext = createContext<PlaybackController | null>(null);

export function usePlayback(): PlaybackController {
  const controller = use(PlaybackContext);
  if (!controller) throw new Error('usePlayback requires a PlaybackContext ancestor');
  return controller;
}

/** Renders only when the selected value changes. `selectValue` must not build a new object. */
export function usePlaybackSelector<Value>(
  selectValue: (snapshot: PlaybackSnapshot) => Value,
): Value {
  const { subscribe, getSnapshot } = usePlayback();
  return useSyncExternalStore(subscribe, () => selectValue(getSnapshot()));
}
