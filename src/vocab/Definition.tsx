import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionLabel } from '@/components/SectionLabel';
import { spacing } from '@/theme';

import type { Sense } from './listSenses';
import { SenseList } from './SenseList';

interface DefinitionProps {
  /** The first sense is the headline. */
  senses: Sense[];
  scale: number;
  isCompact?: boolean;
}

export function Definition({ senses, scale, isCompact = false }: DefinitionProps): ReactNode {
  const [mainSense, ...otherSenses] = senses;
  if (!mainSense) return null;
  return (
    <View>
      <View style={isCompact && styles.compactSense}>
        {mainSense.pos !== '' && <SectionLabel>{mainSense.pos}</SectionLabel>}
        <AppText
          variant={isCompact ? 'sectionTitle' : 'headline'}
          scale={scale}
          style={styles.meaning}
        >
          {mainSense.meaning}
        </AppText>
      </View>
      <SenseList senses={otherSenses} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  compactSense: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  meaning: { flexShrink: 1 },
});
