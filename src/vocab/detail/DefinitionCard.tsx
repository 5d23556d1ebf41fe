import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ToneTiles } from '@/pronunciation/ToneTiles';
import { WordHeading } from '@/pronunciation/WordHeading';
import { spacing } from '@/theme';

import { Definition } from '../Definition';
import type { SavedWord } from '../savedWord';

export function DefinitionCard({ word, scale }: { word: SavedWord; scale: number }): ReactNode {
  const otherSenses = word.senses.filter(
    ({ meaning, pos }) => meaning !== word.meaning || pos !== word.pos,
  );
  return (
    <Card>
      <View style={styles.heading}>
        <WordHeading word={word} scale={scale} />
      </View>
      <Definition
        senses={[{ pos: word.pos, meaning: word.meaning }, ...otherSenses]}
        scale={scale}
      />
      <ToneTiles romanisation={word.romanisation} scale={scale} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});
