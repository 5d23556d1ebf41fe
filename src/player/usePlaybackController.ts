import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState, useSyncExternalStore } from 'react';

import { useShowToast } from '@/components/Toast';
import { useIsForeground } from '@/device/foreground';
import { settingsChanged } from '@/settings/settingsSlice';
import { useSetting } from '@/settings/useSetting';
import { useAppDispatch } from '@/store/hooks';

import {
  createPlaybackController,
  type PlaybackController,
} from './playback/createPlaybackController';
import type { PlaybackSnapshot } from './playback/snapshot';
import type { PlaybackLine } from './playback/types';

interface PlaybackSource {
  lines: readonly PlaybackLine[];
  startMs?: number;
}

/** Creates a lesson's controller. `lines` and `startMs` are read once, on mount. */
export function usePlaybackController({ lines, startMs = 0 }: PlaybackSource): PlaybackController {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const playbackRate = useSetting('playbackRate');
  const practiceMode = useSetting('practiceMode');
  const shadowingRepeatCount = useSetting('shadowingRepeatCount');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  const [controller] = useState(() =>
    createPlaybackController(
      { lines, startMs, options: { playbackRate, practiceMode, shadowingRepeatCount } },
      function handleRateRejected() {
        dispatch(settingsChanged({ playbackRate: 1 }));
        showToast('This video can’t be slowed down. Playing at 1×.');
      },
    ),
  );

  useEffect(() => {
    const options = { playbackRate, practiceMode, shadowingRepeatCount };
    controller.dispatch({ type: 'optionsChanged', options });
  }, [controller, playbackRate, practiceMode, shadowingRepeatCount]);

  useEffect(() => {
    controller.dispatch({ type: 'visibilityChanged', isVisible: isFocused && isForeground });
  }, [controller, isFocused, isForeground]);

  useKeepAwakeWhileHandsFree(controller);
  return controller;
}

function getIsHandsFree({ shadowingPhase, engineKind, isPlaying }: PlaybackSnapshot): boolean {
  return shadowingPhase !== null || (engineKind === 'voice' && isPlaying);
}

/** A locked screen would send the app to the background, which stops playback. */
function useKeepAwakeWhileHandsFree({ subscribe, getSnapshot }: PlaybackController): void {
  const tag = useId();
  const isHandsFree = useSyncExternalStore(subscribe, () => getIsHandsFree(getSnapshot()));

  useEffect(() => {
    if (!isHandsFree) return;
    // Both calls reject on Android once the activity is destroyed, which also releases the lock.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [isHandsFree, tag]);
}
