import type { ReactNode } from 'react';

import { useAnnouncement } from '@/device/useAnnouncement';

import { AppText, type AppTextProps } from './AppText';

interface InlineAlertProps extends Pick<AppTextProps, 'align' | 'color'> {
  message: string;
}

/** A message beside the control that caused it. Screen readers announce it when it appears. */
export function InlineAlert({ message, align, color = 'danger' }: InlineAlertProps): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="captionStrong" color={color} align={align}>
      {message}
    </AppText>
  );
}
