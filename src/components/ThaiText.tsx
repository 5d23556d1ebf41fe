import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

interface ThaiTextProps extends AppTextProps {
  variant?: 'thaiSmall' | 'thai' | 'thaiWord' | 'thaiCard';
}

export function ThaiText({ variant = 'thai', ...textProps }: ThaiTextProps): ReactNode {
  return <AppText accessibilityLanguage="th" variant={variant} {...textProps} />;
}
