import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { THAI_LINE_HEIGHT_RATIO, typography, useColors } from '@/theme';

import { splitSyllables } from './paiboon';

const THAI_SCRIPT_PATTERN = /[\u0E00-\u0E7F]/;
const NON_BREAKING_HYPHEN = '\u2011';

interface RomanisationProps extends Omit<AppTextProps, 'children' | 'color'> {
  text: string;
  variant?: 'romanisation' | 'romanisationLarge';
}

/**
 * Paiboon romanisation with each syllable in the colour of its tone. A word without a lemma, such as
 * a name, stays in Thai script and has no tone colour.
 */
export function Romanisation({
  text,
  variant = 'romanisation',
  scale = 1,
  style,
  ...textProps
}: RomanisationProps): ReactNode {
  const colors = useColors();
  const thaiLineHeight = typography[variant].fontSize * scale * THAI_LINE_HEIGHT_RATIO;
  // A line wraps between its words. A single word has only its hyphens to wrap at.
  const hyphen = text.includes(' ') ? NON_BREAKING_HYPHEN : '-';
  return (
    <AppText
      {...textProps}
      variant={variant}
      color="textMuted"
      scale={scale}
      style={[THAI_SCRIPT_PATTERN.test(text) && { lineHeight: thaiLineHeight }, style]}
    >
      {splitSyllables(text).map((syllable, index) => {
        const isThai = THAI_SCRIPT_PATTERN.test(syllable.text);
        return (
          <Fragment key={index}>
            <Text style={isThai ? styles.thai : { color: colors[syllable.tone] }}>
              {syllable.text}
            </Text>
            {syllable.separator.replace('-', hyphen)}
          </Fragment>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ thai: { fontFamily: typography.thai.fontFamily } });
