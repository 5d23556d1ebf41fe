import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatCount } from '@/components/formatCount';
import { createThemedStyles, spacing } from '@/theme';

/** An empty bar with its two labels. */
const AXIS_HEIGHT = 48;

interface ForecastCardProps {
  /** The cards due on each day from today. */
  counts: number[];
  now: Date;
}

function ChartLabel({ text, isToday }: { text: string; isToday: boolean }): ReactNode {
  return (
    <AppText
      variant={isToday ? 'captionStrong' : 'caption'}
      color={isToday ? 'text' : 'textMuted'}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}

export function ForecastCard({ counts, now }: ForecastCardProps): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(1, ...counts);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="sectionTitle">
        Next {counts.length} days
      </AppText>
      <View style={styles.chart}>
        {counts.every((count) => count === 0) && (
          <View style={styles.emptyMessage}>
            <AppText color="textMuted" align="center">
              No reviews this week
            </AppText>
          </View>
        )}
        {counts.map((count, dayOffset) => {
          const date = addDays(now, dayOffset);
          const isToday = dayOffset === 0;
          return (
            <View
              key={dayOffset}
              accessible
              aria-label={`${isToday ? 'Today' : format(date, 'EEEE')}: ${formatCount(count, 'card')}`}
              style={styles.column}
            >
              <View style={{ flexGrow: maxCount - count }} />
              <ChartLabel text={String(count)} isToday={isToday} />
              <View style={[styles.bar, isToday && styles.todayBar, { flexGrow: count }]} />
              <ChartLabel text={format(date, 'EEE')} isToday={isToday} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  chart: { flexGrow: 1, minHeight: 112, flexDirection: 'row', marginHorizontal: -spacing.xs },
  emptyMessage: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: AXIS_HEIGHT,
    left: 0,
    justifyContent: 'center',
  },
  column: { flex: 1 },
  bar: {
    minHeight: spacing.xs,
    margin: spacing.xs,
    backgroundColor: colors.tintStrong,
    borderRadius: spacing.sm,
  },
  todayBar: { backgroundColor: colors.primary },
}));
