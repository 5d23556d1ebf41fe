import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

export function SectionLabel(textProps: Omit<AppTextProps, 'variant'>): ReactNode {
  return <AppText color="textMuted" {...textProps} variant="sectionLabel" />;
}
