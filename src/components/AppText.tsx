import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '@/theme';

// Large system text enlarges body text fully and headings less, as the platforms' own styles do.
export const MAX_SYSTEM_SCALE = 2;
const MAX_SYSTEM_GROWTH_PT = 15;
const INTER_LINE_HEIGHT_RATIO = 1.21;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Multiplies the font size and line height; the learner's text size setting. */
  scale?: number;
}

/** With both a lineHeight and adjustsFontSizeToFit, iOS can shrink text that fits to 4 pt. */
function replaceLineHeightWithPadding(fontSize: number, lineHeight: number): TextStyle {
  const paddingVertical = (lineHeight - fontSize * INTER_LINE_HEIGHT_RATIO) / 2;
  return { lineHeight: undefined, includeFontPadding: false, paddingVertical };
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
        textProps.adjustsFontSizeToFit && replaceLineHeightWithPadding(fontSize, lineHeight),
        style,
      ]}
    />
  );
}
