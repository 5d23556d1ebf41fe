import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DictionaryEntry } from '@/api/types';
import { Icon } from '@/components/Icon';
import { InlineAlert } from '@/components/InlineAlert';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme';

import { DictionaryDetails } from './DictionaryDetails';

interface DictionaryResultProps {
  query: UseQueryResult<DictionaryEntry>;
  scale: number;
}

export function DictionaryResult({ query, scale }: DictionaryResultProps): ReactNode {
  if (query.data) return <DictionaryDetails entry={query.data} scale={scale} />;
  if (query.isFetching) {
    return (
      <View accessible role="progressbar" aria-label="Loading definitions" style={styles.skeleton}>
        <Skeleton width="30%" height={14} />
        <Skeleton width="85%" height={18} />
        <Skeleton width="60%" height={18} />
      </View>
    );
  }
  return (
    <View style={styles.note}>
      <Icon name="cloud-offline-outline" size={18} color="textMuted" />
      <InlineAlert message="Unavailable offline" color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
