import { Linking } from 'react-native';

import { useShowToast } from './Toast';

/** Returns a function that opens a URL outside the app, with a toast if no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useShowToast();
  return (url) => void Linking.openURL(url).catch(() => showToast('The link couldn’t be opened'));
}
