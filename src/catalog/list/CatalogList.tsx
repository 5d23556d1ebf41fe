import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/types';
import { AppText } from '@/components/AppText';
import { formatCount } from '@/components/formatCount';
import { spacing, useColors } from '@/theme';

import { LEVEL_LABELS } from '../levels';
import { buildCatalogRows, type CatalogRow } from './catalogRows';
import { ContinueCard } from './ContinueCard';
import { GridRow } from './GridRow';
import { LessonCard } from './LessonCard';
import { type GridLayout, useGridLayout } from './useGridLayout';

function renderRow(row: CatalogRow, { columnCount, hasVerticalCards }: GridLayout): ReactElement {
  if (row.type === 'heading') {
    return (
      <View style={styles.heading}>
        <AppText role="heading" variant="sectionTitle">
          {LEVEL_LABELS[row.level]}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatCount(row.lessonCount, 'lesson')}
        </AppText>
      </View>
    );
  }
  return (
    <GridRow
      columnCount={columnCount}
      renderCell={(columnIndex) => {
        const lesson = row.lessons[columnIndex];
        return lesson && <LessonCard lesson={lesson} isVertical={hasVerticalCards} />;
      }}
    />
  );
}

interface CatalogListProps {
  lessons: Lesson[];
  onRefresh: () => Promise<unknown>;
}

export function CatalogList({ lessons, onRefresh }: CatalogListProps): ReactNode {
  const colors = useColors();
  const layout = useGridLayout();
  const rows = useMemo(
    () => buildCatalogRows(lessons, layout.columnCount),
    [lessons, layout.columnCount],
  );
  // Only a pull shows the spinner: background refreshes are silent.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<CatalogRow>>(null);
  useScrollToTop(listRef);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      testID="catalog"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item, layout)}
      ListHeaderComponent={<ContinueCard lessons={lessons} />}
      // Otherwise a new ContinueCard would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void handleRefresh()}
          tintColor={colors.textMuted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
