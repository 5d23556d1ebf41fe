import { useEffect, useEffectEvent } from 'react';

import type { WebViewComponent } from '@/player/video/webViewTypes';

import { getSwitches, subscribeToSwitches, updateSwitches } from '../../panel/switches';

/**
 * Lets the panel end the WebView's process. A changed player switch ends it too, because a page
 * reads those switches only when it loads.
 */
export function withSwitchedProcess(WebView: WebViewComponent): WebViewComponent {
  return function SwitchedWebView(props) {
    const terminateProcess = useEffectEvent(props.onContentProcessDidTerminate);

    useEffect(() => {
      updateSwitches({ webViewProcess: 'running' });
      const switchesAtLoad = getSwitches();
      return subscribeToSwitches(() => {
        const hasChanged = (['webViewProcess', 'playerFault', 'simulatedVideos'] as const).some(
          (name) => getSwitches()[name] !== switchesAtLoad[name],
        );
        if (hasChanged) terminateProcess();
      });
    }, []);

    return <WebView {...props} />;
  };
}
