import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SavedWord } from '../savedWord';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SectionLabel } from '@/components/SectionLabel';
import { ThaiText } from '@/components/ThaiText';
import { SpeakButton } from '@/pronunciation/SpeakButton';
import { getSpokenSpelling } from '@/pronunciation/spokenSpelling';
import { ToneTiles } from '@/pronunciation/ToneTiles';
import { spacing } from '@/theme';

export function DefinitionCard({ word, scale }: { word: SavedWord; scale: number }): ReactNode {
  const otherSenses = word.senses.filter(
    ({ meaning, pos }) => meaning !== word.meaning || pos !== word.pos,
  );
  return (
    <Card>
      <View style={styles.headword}>
        <ThaiText variant="thaiWord" scale={scale} selectable style={styles.thai}>
          {word.thai}
        </ThaiText>
        <SpeakButton thai={getSpokenSpelling(word)} />
      </View>
      <ToneTiles romanisation={word.romanisation} scale={scale} />
      <View style={styles.meanings}>
        {word.pos !== '' && <SectionLabel>{word.pos}</SectionLabel>}
        <AppText variant="headline" scale={scale}>
          {word.meaning}
        </AppText>
      </View>
      {otherSenses.length > 0 && (
        <>
          <Divider />
          <View style={styles.meanings}>
            <SectionLabel>Other meanings</SectionLabel>
            {otherSenses.map(({ meaning, pos }, index) => (
              <AppText key={index} scale={scale}>
                {meaning}
                {pos !== '' && <AppText color="textMuted" scale={scale}>{` · ${pos}`}</AppText>}
              </AppText>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headword: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thai: { flex: 1 },
  meanings: { gap: spacing.xs, paddingTop: spacing.xs },
});
