import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/theme';

import { ToneContour } from '../ToneContour';
import { TONE_LABELS, TONES } from '../tones';
import { type Answer, scoreTone } from './practiceRules';

export function ToneScoresCard({ answers }: { answers: Answer[] }): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="sectionTitle">
        Syllables by tone
      </AppText>
      <View style={styles.row}>
        {TONES.map((tone) => {
          const { correctCount, syllableCount } = scoreTone(answers, tone);
          return (
            <View
              key={tone}
              accessible
              aria-label={`${TONE_LABELS[tone]} tone: ${correctCount} of ${syllableCount} correct`}
              style={styles.score}
            >
              <ToneContour tone={tone} width={36} />
              <AppText variant="bodyStrong">
                {syllableCount === 0 ? '–' : `${correctCount}/${syllableCount}`}
              </AppText>
              <AppText variant="caption" color={tone} numberOfLines={1} adjustsFontSizeToFit>
                {TONE_LABELS[tone]}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  score: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
