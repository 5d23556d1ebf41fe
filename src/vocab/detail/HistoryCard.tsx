import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatCount } from '@/components/formatCount';
import { ListCard } from '@/components/ListCard';
import { spacing } from '@/theme';

import { DueBadge } from '../DueBadge';
import { formatInterval, formatShortDate, formatTimeOfDay } from '../dueDates';
import { GRADE_COLORS, GRADE_LABELS, type ReviewLog, type SavedWord } from '../savedWord';
import { useNow } from '../useNow';

const INITIAL_LOG_COUNT = 5;
const LOG_COUNT_INCREMENT = 50;

function HistoryRow({ log, now }: { log: ReviewLog; now: Date }): ReactNode {
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={GRADE_COLORS[log.grade]}>
          {GRADE_LABELS[log.grade]}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatShortDate(log.reviewedAt, now)}, {formatTimeOfDay(log.reviewedAt)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        Next in {formatInterval(log.newIntervalDays)}
      </AppText>
    </View>
  );
}

export function HistoryCard({ word }: { word: SavedWord }): ReactNode {
  const now = useNow();
  const [visibleLogCount, setVisibleLogCount] = useState(INITIAL_LOG_COUNT);
  const logCount = word.logs.length;
  const visibleLogs = word.logs.slice(-visibleLogCount).reverse();
  return (
    <ListCard>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="sectionTitle">
            History
          </AppText>
          <AppText variant="caption" color="textMuted">
            {logCount === 0 ? 'No reviews yet' : formatCount(logCount, 'review')} · saved{' '}
            {formatShortDate(word.createdAt, now)}
          </AppText>
        </View>
        <DueBadge word={word} now={now} />
      </View>
      {visibleLogs.map((log) => (
        <HistoryRow key={log.id} log={log} now={now} />
      ))}
      {logCount > visibleLogCount && (
        <Button
          label="Show earlier reviews"
          variant="plain"
          onPress={() => setVisibleLogCount(visibleLogCount + LOG_COUNT_INCREMENT)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1 },
});
