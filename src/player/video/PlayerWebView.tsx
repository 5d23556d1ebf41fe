import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Lesson } from '@/api/types';
import { useDependencies } from '@/dependencies';
import { createThemedStyles } from '@/theme';

import { usePlayback } from '../PlaybackContext';
import { handleLoadRequest, openPlayerLink } from './playerLinks';
import { buildPlayerPage, PLAYER_ORIGIN } from './playerPage';
import { createVideoBridge, type VideoBridge, type VideoFailure } from './videoBridge';
import type { WebViewHandle } from './webViewTypes';

// A URL outside the whitelist would go to Linking without reaching handleLoadRequest.
const ORIGIN_WHITELIST = ['*'];

export interface PlayerWebViewProps {
  lesson: Lesson;
  shouldAutoplay: boolean;
  onFailure: (failure: VideoFailure) => void;
  onProcessTerminated: () => void;
}

/** One load of the player page. */
export function PlayerWebView({
  lesson,
  shouldAutoplay,
  onFailure,
  onProcessTerminated,
}: PlayerWebViewProps): ReactNode {
  const styles = useStyles();
  const { WebView, buildPlayerApiScript } = useDependencies();
  const controller = usePlayback();
  const webViewRef = useRef<WebViewHandle>(null);
  const bridgeRef = useRef<VideoBridge>(null);
  const [pageId] = useState(() => randomUUID());
  // A changed source reloads the video, so it is built once.
  const [source] = useState(() => {
    const apiScript = buildPlayerApiScript(lesson);
    const html = buildPlayerPage({ videoId: lesson.videoId, pageId, apiScript });
    return { html, baseUrl: PLAYER_ORIGIN };
  });

  const createBridge = useEffectEvent(() =>
    createVideoBridge({
      controller,
      pageId,
      shouldAutoplay,
      injectJavaScript: (script) => webViewRef.current?.injectJavaScript(script),
      onFailure,
    }),
  );

  useEffect(() => {
    bridgeRef.current = createBridge();
    return bridgeRef.current.closeBridge;
  }, []);

  return (
    <WebView
      ref={webViewRef}
      testID="player-web-view"
      source={source}
      style={styles.webView}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      allowsPictureInPictureMediaPlayback={false}
      scrollEnabled={false}
      originWhitelist={ORIGIN_WHITELIST}
      onMessage={(event) => bridgeRef.current?.handleMessage(event.nativeEvent.data)}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onOpenWindow={(event) => openPlayerLink(event.nativeEvent.targetUrl)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  webView: { backgroundColor: colors.video },
}));
