import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { spacing, useIsWideWindow } from '@/theme';

import type { StatusFilter } from './searchWords';
import type { WordSearch } from './useWordSearch';

const MAX_QUERY_LENGTH = 100;
const FULL_PLACEHOLDER_MIN_WIDTH = 360;

const STATUS_OPTIONS: ChipOption<StatusFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'review', label: 'In review' },
  { value: 'known', label: 'Known' },
];

export function SearchControls({ search }: { search: WordSearch }): ReactNode {
  const { query, setQuery, statusFilter, setStatusFilter } = search;
  const isWideWindow = useIsWideWindow();
  const paneWidth = useWindowDimensions().width / (isWideWindow ? 2 : 1);
  const isNarrow = paneWidth < FULL_PLACEHOLDER_MIN_WIDTH;
  return (
    <View style={[styles.controls, isWideWindow && styles.row]}>
      <View style={isWideWindow && styles.pane}>
        <TextField
          isLabelHidden
          label="Search saved words"
          role="searchbox"
          icon="search"
          placeholder={
            isNarrow ? 'Thai, romanisation or English' : 'Search Thai, romanisation or English'
          }
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          accessory={
            query !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                variant="plain"
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </View>
      <View style={isWideWindow && styles.pane}>
        <ChipGroup
          label="Filter words"
          options={STATUS_OPTIONS}
          value={statusFilter}
          onChange={setStatusFilter}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  pane: { flex: 1 },
});
