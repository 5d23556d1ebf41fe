import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ListCard } from './ListCard';
import { SectionLabel } from './SectionLabel';

interface ListSectionProps {
  title: string;
  children: ReactNode;
}

export function ListSection({ title, children }: ListSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{title}</SectionLabel>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
