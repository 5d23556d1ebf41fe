import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsForeground } from '@/device/foreground';
import { spacing, useColors } from '@/theme';

import { PlayerWebView, type PlayerWebViewProps } from './PlayerWebView';
import { usePlaybackSelector } from '../PlaybackContext';

const LOAD_TIMEOUT_MS = 15_000;

/** The player with its loading state. It loads again if the system ends the WebView's process. */
export function EmbeddedPlayer({
  lesson,
  shouldAutoplay,
  onFailure,
}: Omit<PlayerWebViewProps, 'onProcessTerminated'>): ReactNode {
  const colors = useColors();
  const isForeground = useIsForeground();
  const isReady = usePlaybackSelector((playback) => playback.engineKind === 'video');
  const [terminationCount, setTerminationCount] = useState(0);

  // A failed download of the API script raises no event. The system may suspend a background page.
  useEffect(() => {
    if (isReady || !isForeground) return;
    const timeout = setTimeout(() => onFailure('loadFailed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady, isForeground, onFailure]);

  // Nothing may cover the player, so the loading state lies under the still transparent page.
  return (
    <>
      {!isReady && (
        <View accessible role="progressbar" aria-label="Loading video" style={styles.loading}>
          <ActivityIndicator color={colors.onVideoMuted} />
          <AppText variant="caption" color="onVideoMuted">
            Loading video…
          </AppText>
        </View>
      )}
      <View collapsable={false} style={[StyleSheet.absoluteFill, !isReady && styles.transparent]}>
        <PlayerWebView
          key={terminationCount}
          lesson={lesson}
          shouldAutoplay={shouldAutoplay && terminationCount === 0}
          onFailure={onFailure}
          onProcessTerminated={() => setTerminationCount(terminationCount + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  transparent: { opacity: 0 },
});
