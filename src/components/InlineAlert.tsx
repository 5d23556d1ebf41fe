import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface InlineAlertProps extends Pick<AppTextProps, 'align' | 'color'> {
  message: string;
}

/** A message beside the control that caused it. Screen readers announce it when it appears. */
export function InlineAlert({ message, align, color = 'danger' }: InlineAlertProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <AppText role="alert" variant="captionStrong" color={color} align={align}>
      {message}
    </AppText>
  );
}
