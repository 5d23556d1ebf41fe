import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';

interface SheetSectionProps {
  label: string;
  children: ReactNode;
}

export function SheetSection({ label, children }: SheetSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 } });
