import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { PageWebViewProps } from '@/player/video/webViewTypes';

const BRIDGE_SCRIPT = /* HTML */ `
  <script>
    window.ReactNativeWebView = { postMessage: (text) => window.parent.postMessage(text, '/') };
    window.addEventListener('message', (event) => {
      if (event.source === window.parent) window.eval(event.data);
    });
  </script>
`;

/** react-native-webview's page loading and messaging, on an iframe. */
export function PreviewWebView({ ref, source, onMessage }: PageWebViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => iframeRef.current?.contentWindow?.postMessage(script, '/'),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === iframeRef.current?.contentWindow) onMessage({ nativeEvent: event });
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  // An iframe cannot take baseUrl as its origin: it has the preview's.
  const html = source.html
    .replaceAll(source.baseUrl, location.origin)
    .replace('<head>', `<head>${BRIDGE_SCRIPT}`);
  return (
    <iframe
      ref={iframeRef}
      title="Video player"
      srcDoc={html}
      allow="autoplay; encrypted-media"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
