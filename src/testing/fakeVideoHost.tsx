import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { BuildPlayerApiScript } from '@/player/video/playerPage';
import type { PageWebViewProps } from '@/player/video/webViewTypes';

import { buildFakeApiScript, type PlayerFault } from '../../dev/fakes/player/fakeIframeApi';
import { type HeadlessPage, openHeadlessPage } from '../../dev/fakes/player/headlessPage';

/** A WebView stand-in that runs the production player page against the fake IFrame API. */
export function createFakeVideoDependencies(fault: PlayerFault = 'none') {
  let latestPage: HeadlessPage;
  const videoHost = {
    /** Applies from the next page load. */
    fault,
    loadCount: 0,
    getPlayer: () => latestPage.getPlayer(),
  };

  function WebView({ ref, ...props }: PageWebViewProps) {
    const pageRef = useRef<HeadlessPage>(null);
    const handleMessage = useEffectEvent((data: string) =>
      props.onMessage({ nativeEvent: { data } }),
    );

    useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => pageRef.current?.injectJavaScript(script),
    }));

    useEffect(() => {
      latestPage = openHeadlessPage(props.source.html, (data) => handleMessage(data));
      pageRef.current = latestPage;
      videoHost.loadCount += 1;
      return latestPage.closePage;
    }, [props.source]);

    return <View {...props} />;
  }

  const buildPlayerApiScript: BuildPlayerApiScript = ({ durationSec }) =>
    buildFakeApiScript(durationSec, videoHost.fault);

  return { WebView, buildPlayerApiScript, videoHost };
}
