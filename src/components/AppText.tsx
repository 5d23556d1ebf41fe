import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '@/theme';

// Large system text enlarges body text fully and headings less, as the platforms' own styles do.
const MAX_SYSTEM_SCALE = 2;
const MAX_SYSTEM_GROWTH_PT = 15;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Multiplies the font size and line height; the learner's text size setting. */
  scale?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  scale = 1,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const variantStyle = typography[variant];
  const fontSize = variantStyle.fontSize * scale;
  const lineHeight = variantStyle.lineHeight * scale;
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_SYSTEM_SCALE, 1 + MAX_SYSTEM_GROWTH_PT / fontSize)}
      {...textProps}
      style={[
        variantStyle,
        { color: colors[color], fontSize, lineHeight, textAlign: align },
        style,
      ]}
    />
  );
}
