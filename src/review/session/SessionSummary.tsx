import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatCount } from '@/components/formatCount';
import { ListColumns } from '@/components/ListColumns';
import { ResultCard } from '@/components/ResultCard';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';
import { formatInterval } from '@/vocab/dueDates';
import { GRADE_COLORS, GRADE_LABELS, GRADES } from '@/vocab/savedWord';
import { selectWords } from '@/vocab/selectors';
import { useNow } from '@/vocab/useNow';
import { WordSummary } from '@/vocab/WordSummary';

import { CountTiles } from '../CountTiles';
import { findDueWords } from '../dueWords';
import type { GradedCard } from '../grading';
import { describeNextReview } from '../messages';

function GradedCardRow({ word, log }: GradedCard): ReactNode {
  return (
    <View accessible style={styles.row}>
      <WordSummary word={word} style={styles.word} />
      <View>
        <AppText variant="captionStrong" color={GRADE_COLORS[log.grade]} align="right">
          {GRADE_LABELS[log.grade]}
        </AppText>
        <AppText variant="caption" color="textMuted" align="right">
          {formatInterval(log.newIntervalDays)}
        </AppText>
      </View>
    </View>
  );
}

export function SessionSummary({ gradedCards }: { gradedCards: GradedCard[] }): ReactNode {
  const now = useNow();
  const words = useAppSelector(selectWords);
  const dueCount = findDueWords(words, now).length;
  const gradeTiles = GRADES.map((grade) => ({
    label: GRADE_LABELS[grade],
    count: gradedCards.filter((card) => card.log.grade === grade).length,
    color: GRADE_COLORS[grade],
  }));
  const recalledCount = gradedCards.filter((card) => card.log.grade !== 'again').length;

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <ResultCard
        score={{ fraction: recalledCount / gradedCards.length, label: 'recalled' }}
        title={`${formatCount(gradedCards.length, 'card')} done`}
        message={
          dueCount > 0
            ? `${formatCount(dueCount, 'more card')} due now.`
            : describeNextReview(words, now)
        }
      />
      <CountTiles tiles={gradeTiles} />
      <ListColumns>
        {gradedCards.map((card) => (
          <GradedCardRow key={card.log.id} {...card} />
        ))}
      </ListColumns>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  word: { flex: 1 },
});
