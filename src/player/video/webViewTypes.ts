import type { ComponentType, Ref } from 'react';
import type { WebViewProps } from 'react-native-webview';

export interface WebViewHandle {
  injectJavaScript: (script: string) => void;
}

/** The props of react-native-webview, narrowed to what a stand-in has to support. */
export interface PageWebViewProps extends WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: { html: string; baseUrl: string };
  onMessage: (event: { nativeEvent: { data: string } }) => void;
  onContentProcessDidTerminate: () => void;
}

export type WebViewComponent = ComponentType<PageWebViewProps>;
