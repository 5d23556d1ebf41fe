import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DictionaryEntry } from '@/api/types';
import { AppText } from '@/components/AppText';
import { ThaiText } from '@/components/ThaiText';
import { Romanisation } from '@/pronunciation/Romanisation';
import { createThemedStyles, radii, spacing } from '@/theme';
import { SenseList } from '@/vocab/SenseList';

import { SheetSection } from './SheetSection';
import { useTranscriptSelector } from '../TranscriptStore';

interface DictionaryDetailsProps {
  entry: DictionaryEntry;
  scale: number;
}

export function DictionaryDetails({ entry, scale }: DictionaryDetailsProps): ReactNode {
  const styles = useStyles();
  // Examples are lesson lines, so any of them may be a line that Focus hides.
  const isFocusOn = useTranscriptSelector((state) => state.isFocusOn);
  return (
    <View style={styles.sections}>
      <SheetSection label="Dictionary">
        <SenseList senses={entry.senses} scale={scale} />
      </SheetSection>
      {entry.classifiers.length > 0 && (
        <SheetSection label="Classifiers">
          <ThaiText variant="thaiSmall" scale={scale}>
            {entry.classifiers.join(', ')}
          </ThaiText>
        </SheetSection>
      )}
      {entry.examples.length > 0 && (
        <SheetSection label="Examples">
          {entry.examples.map((example, index) => (
            <View key={index} style={styles.example}>
              <ThaiText variant="thaiSmall" scale={scale}>
                {example.thai}
              </ThaiText>
              <Romanisation text={example.romanisation} scale={scale} />
              {!isFocusOn && example.english !== '' && (
                <AppText scale={scale}>{example.english}</AppText>
              )}
              <AppText variant="caption" color="textMuted" style={styles.lessonTitle}>
                {example.lessonTitle}
              </AppText>
            </View>
          ))}
        </SheetSection>
      )}
      <AppText variant="caption" color="textMuted">
        {entry.credit}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sections: { gap: spacing.lg },
  example: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  lessonTitle: { paddingVertical: spacing.xs },
}));
