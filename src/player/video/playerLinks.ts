import { Linking } from 'react-native';

import { PLAYER_ORIGIN } from './playerPage';

const PAGE_URLS = ['about:blank', PLAYER_ORIGIN, `${PLAYER_ORIGIN}/`];

/** Opens a web link outside the app. Other schemes are dropped, since an ad can supply the URL. */
export function openPlayerLink(url: string): void {
  // openURL rejects on a device with no browser.
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(() => {});
}

/** Returns whether the WebView may load the URL. A link would replace the page, so it opens outside. */
export function handleLoadRequest(request: { url: string; isTopFrame?: boolean }): boolean {
  // iOS also asks about the player's own frames. Android does not, and omits isTopFrame.
  if (request.isTopFrame === false || PAGE_URLS.includes(request.url)) return true;
  openPlayerLink(request.url);
  return false;
}
