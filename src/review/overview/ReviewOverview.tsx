import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { CountTiles } from '../CountTiles';
import { ReviewCalendar } from '../ReviewCalendar';
import { getStatistics } from '../statistics';
import { DueCard } from './DueCard';
import { ForecastCard } from './ForecastCard';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { TwoColumnScrollView } from '@/components/TwoColumnScrollView';
import { useAppSelector } from '@/store/hooks';
import { selectWords, selectWordsByLemmaId } from '@/vocab/selectors';
import { useNow } from '@/vocab/useNow';

export function ReviewOverview(): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const words = useAppSelector(selectWords);
  const wordsByLemmaId = useAppSelector(selectWordsByLemmaId);
  const [calendar] = useState(() => new ReviewCalendar());
  const statistics = getStatistics(calendar.countDays(wordsByLemmaId, now), now);
  const knownCount = words.filter((word) => word.status === 'known').length;

  return (
    <TwoColumnScrollView>
      <>
        <DueCard words={words} reviewedTodayCount={statistics.reviewedTodayCount} now={now} />
        <CountTiles
          tiles={[
            { label: 'Day streak', count: statistics.streakDays },
            { label: 'In review', count: words.length - knownCount },
            { label: 'Known', count: knownCount },
          ]}
        />
      </>
      <>
        <ForecastCard counts={statistics.forecastCounts} now={now} />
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
      </>
    </TwoColumnScrollView>
  );
}
