import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAppSelector } from '@/store/hooks';
import { spacing, useIsWideWindow } from '@/theme';
import { selectWords, selectWordsByLemmaId } from '@/vocab/selectors';
import { useNow } from '@/vocab/useNow';

import { DueCard } from './DueCard';
import { ForecastCard } from './ForecastCard';
import { CountTiles } from '../CountTiles';
import { ReviewCalendar } from '../ReviewCalendar';
import { getStatistics } from '../statistics';

function ToneLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="pulse"
        label="Practise tones"
        onPress={() => navigation.navigate('TonePractice')}
      />
      <ListRow
        icon="book-outline"
        label="Tone guide"
        onPress={() => navigation.navigate('ToneGuide')}
      />
    </ListCard>
  );
}

export function ReviewOverview(): ReactNode {
  const isWideWindow = useIsWideWindow();
  const now = useNow();
  const words = useAppSelector(selectWords);
  const wordsByLemmaId = useAppSelector(selectWordsByLemmaId);
  const [calendar] = useState(() => new ReviewCalendar());
  const statistics = getStatistics(calendar.countDays(wordsByLemmaId, now), now);
  const knownCount = words.filter((word) => word.status === 'known').length;

  const dueCard = (
    <DueCard words={words} reviewedTodayCount={statistics.reviewedTodayCount} now={now} />
  );
  const countTiles = (
    <CountTiles
      tiles={[
        { label: 'Day streak', count: statistics.streakDays },
        { label: 'In review', count: words.length - knownCount },
        { label: 'Known', count: knownCount },
      ]}
    />
  );
  const forecastCard = <ForecastCard counts={statistics.forecastCounts} now={now} />;

  if (isWideWindow) {
    return (
      <ScreenScrollView>
        <View style={styles.row}>
          <View style={styles.column}>{dueCard}</View>
          <View style={styles.column}>
            {countTiles}
            <ToneLinks />
          </View>
        </View>
        {forecastCard}
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView contentContainerStyle={styles.compact}>
      {dueCard}
      {countTiles}
      {forecastCard}
      <ToneLinks />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, justifyContent: 'space-between', gap: spacing.md },
  compact: { gap: spacing.md, paddingBottom: spacing.md },
});
