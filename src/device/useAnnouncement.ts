import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak each new `message`. `aria-live` has no effect on iOS or on a Text. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
