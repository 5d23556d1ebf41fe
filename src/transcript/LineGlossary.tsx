import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LineWordsProps } from './lines/LineWords';
import { selectIsEnglishHidden } from './transcriptSlice';
import { useTranscriptSelector } from './TranscriptStore';
import { usePressWord } from './usePressWord';
import { AppText } from '@/components/AppText';
import { PressableSurface } from '@/components/PressableSurface';
import { ThaiText } from '@/components/ThaiText';
import { Romanisation } from '@/pronunciation/Romanisation';
import { createThemedStyles, radii, spacing } from '@/theme';

/** A line word by word. While Focus hides the line's English, it shows no meanings. */
export function LineGlossary({
  line,
  lemmasById,
}: Pick<LineWordsProps, 'line' | 'lemmasById'>): ReactNode {
  const styles = useStyles();
  const pressWord = usePressWord();
  const isHidden = useTranscriptSelector((state) => selectIsEnglishHidden(state, line.index));
  return (
    <View style={styles.tiles}>
      {line.tokens.map((token, index) => {
        const lemma = lemmasById.get(token.lemmaId);
        if (!lemma) return null;
        const gloss = isHidden ? lemma.romanisation : lemma.meanings[token.meaningIndex];
        return (
          <PressableSurface
            key={index}
            aria-label={`${lemma.thai}, ${gloss}`}
            onPress={() => pressWord({ line, token, lemma })}
            style={styles.tile}
          >
            <ThaiText variant="thaiSmall">{lemma.thai}</ThaiText>
            {isHidden ? (
              <Romanisation text={lemma.romanisation} scale={0.85} />
            ) : (
              <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {gloss}
              </AppText>
            )}
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    maxWidth: '32.5%',
    paddingHorizontal: spacing.md,
    paddingTop: 2,
    paddingBottom: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
}));
