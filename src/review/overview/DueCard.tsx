import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatCount } from '@/components/formatCount';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionLabel } from '@/components/SectionLabel';
import { useSetting } from '@/settings/useSetting';
import { spacing } from '@/theme';
import type { SavedWord } from '@/vocab/savedWord';

import { findDueWords } from '../dueWords';
import { describeNextReview } from '../messages';

interface DueCardProps {
  words: readonly SavedWord[];
  reviewedTodayCount: number;
  now: Date;
}

export function DueCard({ words, reviewedTodayCount, now }: DueCardProps): ReactNode {
  const navigation = useNavigation();
  const dailyGoal = useSetting('dailyGoal');
  const dueCount = findDueWords(words, now).length;
  const goalProgress = (
    <>
      <ProgressBar label="Daily goal" fraction={reviewedTodayCount / dailyGoal} />
      <AppText variant="caption" color="textMuted">
        {reviewedTodayCount} reviewed today · goal {dailyGoal}
        {reviewedTodayCount >= dailyGoal && ' reached'}
      </AppText>
    </>
  );

  if (dueCount === 0) {
    return (
      <Card>
        <View style={styles.status}>
          <IconTile icon="checkmark-done" size={52} />
          <AppText variant="sectionTitle" style={styles.message}>
            Nothing due.{'\n'}
            <AppText color="textSecondary">{describeNextReview(words, now)}</AppText>
          </AppText>
        </View>
        {goalProgress}
        <Button
          label="Find new words"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.count}>
        <SectionLabel>Due now</SectionLabel>
        <AppText variant="display">{formatCount(dueCount, 'card')}</AppText>
      </View>
      {goalProgress}
      <Button label="Start review" onPress={() => navigation.navigate('ReviewSession')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  message: { flex: 1 },
  count: { gap: spacing.xs },
});
