import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ThaiText } from '@/components/ThaiText';
import { createThemedStyles, radii, spacing } from '@/theme';

import { getTone } from '../paiboon';
import { Romanisation } from '../Romanisation';
import { ToneContour } from '../ToneContour';
import { TONE_LABELS } from '../tones';
import { ExampleButton } from './ExampleButton';
import { type ExampleWord, MINIMAL_SETS } from './guideContent';

function WordTile({ word }: { word: ExampleWord }): ReactNode {
  const styles = useStyles();
  const tone = getTone(word.romanisation);
  return (
    <ExampleButton
      word={word}
      subject={`${TONE_LABELS[tone]} tone`}
      style={styles.tile}
      iconStyle={styles.icon}
    >
      <ToneContour tone={tone} width={32} />
      <ThaiText>{word.thai}</ThaiText>
      <Romanisation text={word.romanisation} />
      <AppText variant="caption" color="textSecondary">
        {word.meaning}
      </AppText>
    </ExampleButton>
  );
}

export function MinimalSetsCard(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="sectionTitle">
        Hear the difference
      </AppText>
      <AppText color="textSecondary" style={styles.hint}>
        The words in each row differ only in tone.
      </AppText>
      {MINIMAL_SETS.map((words, index) => (
        <View key={index} style={styles.row}>
          {words.map((word) => (
            <WordTile key={word.thai} word={word} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  hint: { marginBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    padding: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  icon: { position: 'absolute', top: spacing.md, right: spacing.sm },
}));
