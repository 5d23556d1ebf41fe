import { type ReactNode, useEffect, useState } from 'react';

import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';
import { NO_THAI_VOICE_MESSAGE, SPEECH_FAILED_MESSAGE } from '@/pronunciation/speechMessages';

import { PaneButton, PaneMessage } from '../PaneMessage';
import type { PlaybackSnapshot } from '../playback/snapshot';
import { usePlayback, usePlaybackSelector } from '../PlaybackContext';
import { connectVoice } from './connectVoice';
import { Waveform } from './Waveform';

interface VoicePaneProps {
  /** Whether closing leads to the video, not to the message that it cannot play. */
  canShowVideo: boolean;
  onClose: () => void;
}

function getTitle({ isPlaying, hasEnded }: PlaybackSnapshot): string {
  if (hasEnded) return 'That was the last line';
  return isPlaying ? 'Listening without video' : 'Listening paused';
}

/** "Listen without video": the device's Thai voice reads the transcript while this is mounted. */
export function VoicePane({ canShowVideo, onClose }: VoicePaneProps): ReactNode {
  const { speech } = useDependencies();
  const controller = usePlayback();
  const showToast = useShowToast();
  const isPlaying = usePlaybackSelector((playback) => playback.isPlaying);
  const isLearnerTurn = usePlaybackSelector((playback) => playback.shadowingPhase === 'speaking');
  const title = usePlaybackSelector(getTitle);
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  useEffect(() => {
    if (isVoiceMissing) return;
    return connectVoice(controller, speech, (outcome) => {
      if (outcome === 'noThaiVoice') setIsVoiceMissing(true);
      if (outcome === 'failed') showToast(SPEECH_FAILED_MESSAGE);
    });
  }, [controller, isVoiceMissing, showToast, speech]);

  if (isVoiceMissing) {
    return (
      <PaneMessage title="Listening needs a Thai voice" description={NO_THAI_VOICE_MESSAGE}>
        <PaneButton label="Not now" onPress={onClose} />
        <PaneButton isPrimary label="Try again" onPress={() => setIsVoiceMissing(false)} />
      </PaneMessage>
    );
  }
  return (
    <PaneMessage
      graphic={<Waveform isAnimated={isPlaying && !isLearnerTurn} />}
      title={title}
      description="Read aloud by your device’s Thai voice"
    >
      {canShowVideo ? (
        <PaneButton isPrimary icon="videocam-outline" label="Back to video" onPress={onClose} />
      ) : (
        <PaneButton label="Stop listening" onPress={onClose} />
      )}
    </PaneMessage>
  );
}
