import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Lesson, Level } from '@/api/types';
import { Button } from '@/components/Button';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { spacing } from '@/theme';

import { CatalogList } from './CatalogList';
import { CatalogSkeleton } from './CatalogSkeleton';
import { LEVEL_LABELS, LEVELS } from '../levels';

type LevelFilter = Level | 'all';

const FILTER_OPTIONS: ChipOption<LevelFilter>[] = [
  { value: 'all', label: 'All' },
  ...LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] })),
];

interface CatalogBrowserProps {
  /** Undefined while the catalog loads. */
  lessons: Lesson[] | undefined;
  onRefresh: () => Promise<unknown>;
}

/** The level filter and the lessons that match it. */
export function CatalogBrowser({ lessons, onRefresh }: CatalogBrowserProps): ReactNode {
  const [filter, setFilter] = useState<LevelFilter>('all');
  const filteredLessons = useMemo(
    () => lessons?.filter((lesson) => filter === 'all' || lesson.level === filter),
    [lessons, filter],
  );

  // A narrow window cuts off the chip at one end of the row.
  const filterScrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (filter === 'all') filterScrollViewRef.current?.scrollTo({ x: 0 });
    if (filter === 'advanced') filterScrollViewRef.current?.scrollToEnd();
  }, [filter]);

  function renderLessons(): ReactNode {
    if (!filteredLessons) return <CatalogSkeleton />;
    if (filteredLessons.length === 0) {
      return (
        <EmptyState icon="film-outline" message={`No ${filter} lessons yet.`}>
          <Button label="Show all lessons" onPress={() => setFilter('all')} />
        </EmptyState>
      );
    }
    // The key resets the scroll position.
    return <CatalogList key={filter} lessons={filteredLessons} onRefresh={onRefresh} />;
  }

  return (
    <>
      <View>
        <ScrollView
          ref={filterScrollViewRef}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.filters}
        >
          <ChipGroup label="Level" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </ScrollView>
      </View>
      {renderLessons()}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
