import type { IconName } from '@/components/Icon';
import type { PressableSurfaceProps } from '@/components/PressableSurface';
import { settingsChanged } from '@/settings/settingsSlice';
import { useSetting } from '@/settings/useSetting';
import { useAppDispatch } from '@/store/hooks';

import { formatRate, getNextRate } from './playbackRates';
import { usePlayback, usePlaybackSelector } from '../PlaybackContext';

export type ControlName = 'replay' | 'loop' | 'previous' | 'play' | 'next' | 'slow' | 'more';

export interface Control {
  caption: string;
  symbol: { icon: IconName } | { text: string };
  isHighlighted?: boolean;
  pressableProps: PressableSurfaceProps;
}

/** What each playback control shows and does, whatever its size and position. */
export function useControls(onMore?: () => void): Record<ControlName, Control> {
  const controller = usePlayback();
  const dispatch = useAppDispatch();
  const rate = useSetting('playbackRate');
  const isPlaying = usePlaybackSelector((playback) => playback.isPlaying);
  const isLooping = usePlaybackSelector((playback) => playback.isLooping);
  const hasEngine = usePlaybackSelector((playback) => playback.engineKind !== null);
  const isOnLastLine = usePlaybackSelector(
    (playback) => playback.currentLineIndex === controller.lines.length - 1,
  );
  const playCaption = isPlaying ? 'Pause' : 'Play';

  return {
    replay: {
      caption: 'Replay',
      symbol: { icon: 'refresh-outline' },
      pressableProps: {
        'aria-label': 'Replay line',
        disabled: !hasEngine,
        onPress: controller.replayLine,
      },
    },
    loop: {
      caption: 'Loop',
      symbol: { icon: 'repeat-outline' },
      isHighlighted: isLooping,
      pressableProps: {
        role: 'switch',
        'aria-label': 'Loop line',
        'aria-checked': isLooping,
        onPress: controller.toggleLoop,
      },
    },
    previous: {
      caption: 'Previous',
      symbol: { icon: 'play-skip-back' },
      pressableProps: { 'aria-label': 'Previous line', onPress: controller.seekToPreviousLine },
    },
    play: {
      caption: playCaption,
      symbol: { icon: isPlaying ? 'pause' : 'play' },
      pressableProps: {
        'aria-label': playCaption,
        disabled: !hasEngine,
        onPress: isPlaying ? controller.pausePlayback : controller.startPlayback,
      },
    },
    next: {
      caption: 'Next',
      symbol: { icon: 'play-skip-forward' },
      pressableProps: {
        'aria-label': 'Next line',
        disabled: isOnLastLine,
        onPress: controller.seekToNextLine,
      },
    },
    slow: {
      caption: 'Slow',
      symbol: { text: formatRate(rate) },
      isHighlighted: rate !== 1,
      pressableProps: {
        'aria-label': `Slow, speed ${formatRate(rate)}`,
        onPress: () => dispatch(settingsChanged({ playbackRate: getNextRate(rate) })),
      },
    },
    more: {
      caption: 'More',
      symbol: { icon: 'options-outline' },
      pressableProps: { 'aria-label': 'More', onPress: onMore },
    },
  };
}
