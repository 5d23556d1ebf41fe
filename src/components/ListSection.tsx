import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from './ListCard';
import { SectionLabel } from './SectionLabel';
import { spacing } from '@/theme';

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
