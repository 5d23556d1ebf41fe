import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/theme';

import { AppText, type AppTextProps } from './AppText';
import { PressableSurface } from './PressableSurface';
import { useOpenUrl } from './useOpenUrl';

interface TextLinkProps extends Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
  url: string;
}

export function TextLink({
  label,
  url,
  variant = 'caption',
  color = 'textMuted',
}: TextLinkProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <PressableSurface
      role="link"
      aria-label={label}
      onPress={() => openUrl(url)}
      style={styles.link}
    >
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
