import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Lesson } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { useIsOnline } from '@/device/connectivity';
import { useAnnouncement } from '@/device/useAnnouncement';
import { createThemedStyles } from '@/theme';

import { EmbeddedPlayer } from './EmbeddedPlayer';
import { MIN_PLAYER_SIZE } from './playerSize';
import type { VideoFailure } from './videoBridge';
import { PaneButton, PaneIcon, PaneMessage } from '../PaneMessage';
import { VoicePane } from '../voice/VoicePane';

const PROBLEM_MESSAGES: Record<VideoFailure | 'offline', { icon: IconName; title: string }> = {
  offline: { icon: 'cloud-offline-outline', title: 'Video needs an internet connection' },
  unavailable: { icon: 'videocam-off-outline', title: 'This video is unavailable' },
  loadFailed: { icon: 'hourglass-outline', title: 'The video didn’t load' },
};

/** Fills its parent with the embedded player, or with a message or the voice instead of it. */
export function VideoPane({ lesson }: { lesson: Lesson }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="video-pane" style={styles.pane}>
      <PaneContent lesson={lesson} />
    </View>
  );
}

function PaneContent({ lesson }: { lesson: Lesson }): ReactNode {
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<VideoFailure | null>(null);
  const [shouldAutoplay, setShouldAutoplay] = useState(true);
  const [isListening, setIsListening] = useState(false);
  const problem = isOnline ? failure : 'offline';
  useAnnouncement(problem ? PROBLEM_MESSAGES[problem].title : undefined);

  // A reconnect loads the player again. It can come at any moment, so it makes no sound.
  if (!isOnline && (failure || shouldAutoplay)) {
    setFailure(null);
    setShouldAutoplay(false);
  }

  function loadVideo(): void {
    setFailure(null);
    setShouldAutoplay(true);
    setIsListening(false);
  }

  if (isListening) {
    return (
      <VoicePane
        canShowVideo={!problem}
        onClose={problem ? () => setIsListening(false) : loadVideo}
      />
    );
  }
  if (!problem) {
    return (
      <EmbeddedPlayer lesson={lesson} shouldAutoplay={shouldAutoplay} onFailure={setFailure} />
    );
  }
  const { icon, title } = PROBLEM_MESSAGES[problem];
  return (
    <PaneMessage graphic={<PaneIcon name={icon} />} title={title}>
      {problem === 'loadFailed' ? (
        <PaneButton isPrimary icon="refresh" label="Retry" onPress={loadVideo} />
      ) : (
        <PaneButton
          isPrimary
          icon="headset-outline"
          label="Listen without video"
          onPress={() => setIsListening(true)}
        />
      )}
    </PaneMessage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    flex: 1,
    minWidth: MIN_PLAYER_SIZE,
    minHeight: MIN_PLAYER_SIZE,
    backgroundColor: colors.video,
  },
}));
