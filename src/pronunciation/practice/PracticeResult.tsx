import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Columns } from '@/components/Columns';
import { formatCount } from '@/components/formatCount';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { PressableSurface } from '@/components/PressableSurface';
import { ResultCard } from '@/components/ResultCard';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { spacing } from '@/theme';

import { type Answer, type Confusion, findConfusions, isCorrect } from './practiceRules';
import { PractisedWordList } from './PractisedWordList';
import { ToneScoresCard } from './ToneScoresCard';
import { ToneContour } from '../ToneContour';
import { TONE_LABELS } from '../tones';

function ConfusionRow({ tones: [firstTone, secondTone], count }: Confusion): ReactNode {
  const navigation = useNavigation();
  const label = `${TONE_LABELS[firstTone]} and ${secondTone}`;
  const frequency = formatCount(count, 'time');
  return (
    <PressableSurface
      aria-label={`${label}, ${frequency}`}
      accessibilityHint="Opens the tone guide"
      onPress={() => navigation.navigate('ToneGuide', { tone: firstTone })}
      style={styles.row}
    >
      <ToneContour tone={firstTone} width={36} />
      <ToneContour tone={secondTone} width={36} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {frequency}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </PressableSurface>
  );
}

export function PracticeResult({ answers }: { answers: Answer[] }): ReactNode {
  const confusions = findConfusions(answers);
  const hasMistakes = confusions.length > 0;
  const correctCount = answers.filter(isCorrect).length;
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <ResultCard
        score={{ fraction: correctCount / answers.length, label: 'correct' }}
        title={`${correctCount} of ${answers.length} correct`}
        message={hasMistakes ? 'Tap a pair to hear it in the guide.' : 'You confused no tones.'}
      />
      <Columns>
        {hasMistakes && (
          <Column>
            <ListCard>
              <AppText role="heading" variant="sectionTitle" style={styles.title}>
                Most often confused
              </AppText>
              {confusions.map((confusion) => (
                <ConfusionRow key={confusion.tones.join()} {...confusion} />
              ))}
            </ListCard>
          </Column>
        )}
        <Column>
          <ToneScoresCard answers={answers} />
        </Column>
      </Columns>
      <PractisedWordList answers={answers} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  title: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1, marginLeft: spacing.xs },
});
