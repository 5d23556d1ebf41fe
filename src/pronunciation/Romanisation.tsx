import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { splitSyllables } from './paiboon';
import { AppText, type AppTextProps } from '@/components/AppText';
import { useColors } from '@/theme';

interface RomanisationProps extends Omit<AppTextProps, 'children' | 'color'> {
  text: string;
  variant?: 'romanisation' | 'romanisationLarge';
}

/** Paiboon romanisation with each syllable in the colour of its tone. */
export function Romanisation({
  text,
  variant = 'romanisation',
  ...textProps
}: RomanisationProps): ReactNode {
  const colors = useColors();
  return (
    <AppText variant={variant} color="textMuted" {...textProps}>
      {splitSyllables(text).map((syllable, index) => (
        <Fragment key={index}>
          <Text style={{ color: colors[syllable.tone] }}>{syllable.text}</Text>
          {syllable.separator}
        </Fragment>
      ))}
    </AppText>
  );
}
