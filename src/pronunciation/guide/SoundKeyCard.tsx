import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ThaiText } from '@/components/ThaiText';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import { ExampleButton } from './ExampleButton';
import type { Sound } from './guideContent';
import { Romanisation } from '../Romanisation';

interface SoundKeyCardProps {
  title: string;
  introduction: string;
  sounds: Sound[];
}

/** Explains letters of the romanisation, each with a word to hear. */
export function SoundKeyCard({ title, introduction, sounds }: SoundKeyCardProps): ReactNode {
  const styles = useStyles();
  return (
    <ListCard>
      <View style={styles.heading}>
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
        <AppText color="textSecondary">{introduction}</AppText>
      </View>
      {sounds.map(({ symbol, description, example }) => (
        <ExampleButton
          key={symbol}
          word={example}
          subject={`${symbol}. ${description}`}
          style={styles.row}
        >
          <View style={styles.symbol}>
            <AppText variant="syllable">{symbol}</AppText>
          </View>
          <View style={styles.text}>
            <AppText>{description}</AppText>
            <View style={styles.example}>
              <ThaiText variant="thaiSmall">{example.thai}</ThaiText>
              <Romanisation text={example.romanisation} />
              <AppText variant="caption" color="textSecondary">
                {example.meaning}
              </AppText>
            </View>
          </View>
        </ExampleButton>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: spacing.sm, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  symbol: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
  text: { flex: 1, paddingTop: spacing.xs },
  example: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
