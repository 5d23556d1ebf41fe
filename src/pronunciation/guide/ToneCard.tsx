import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ThaiText } from '@/components/ThaiText';
import { spacing } from '@/theme';

import { TONE_GUIDE } from './guideContent';
import { PitchChart } from './PitchChart';
import { Romanisation } from '../Romanisation';
import { SpeakButton } from '../SpeakButton';
import { TONE_LABELS } from '../tones';

export function ToneCard({ tone }: { tone: Tone }): ReactNode {
  const { mark, description, example } = TONE_GUIDE[tone];
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline" color={tone} style={styles.text}>
          {TONE_LABELS[tone]} tone
        </AppText>
        <AppText variant="caption" color="textMuted">
          {tone === 'mid' ? 'No mark' : 'Marked'}
        </AppText>
        <Romanisation text={mark} variant="romanisationLarge" />
      </View>
      <PitchChart tone={tone} />
      <AppText color="textSecondary">{description}</AppText>
      <Divider />
      <View style={styles.example}>
        <ThaiText variant="thaiWord">{example.thai}</ThaiText>
        <View style={styles.text}>
          <Romanisation text={example.romanisation} variant="romanisationLarge" />
          <AppText color="textSecondary">{example.meaning}</AppText>
        </View>
        <SpeakButton thai={example.thai} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1 },
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
