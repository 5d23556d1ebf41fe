import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableSurface } from '@/components/PressableSurface';
import { ThaiText } from '@/components/ThaiText';
import { Romanisation } from '@/pronunciation/Romanisation';
import { useSetting } from '@/settings/useSetting';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { LineWordsProps } from './lines/LineWords';
import { selectIsEnglishHidden } from './transcriptSlice';
import { useTranscriptSelector } from './TranscriptStore';
import { usePressWord } from './usePressWord';

const MAX_THREE_COLUMN_SCALE = 1.15;

/** A line word by word. While Focus hides the line's English, it shows no meanings. */
export function LineGlossary({
  line,
  lemmasById,
}: Pick<LineWordsProps, 'line' | 'lemmasById'>): ReactNode {
  const styles = useStyles();
  const scale = useSetting('textScale');
  const showRomanisation = useSetting('showRomanisation');
  const pressWord = usePressWord();
  const isHidden = useTranscriptSelector((state) => selectIsEnglishHidden(state, line.index));
  return (
    <View style={styles.tiles}>
      {line.tokens.map((token, index) => {
        const lemma = lemmasById.get(token.lemmaId);
        if (!lemma) return null;
        return (
          <PressableSurface
            key={index}
            onPress={() => pressWord({ line, token, lemma })}
            style={[styles.tile, scale > MAX_THREE_COLUMN_SCALE && styles.wideTile]}
          >
            <ThaiText variant="thaiSmall" scale={scale}>
              {lemma.thai}
            </ThaiText>
            {isHidden && showRomanisation && (
              <Romanisation text={lemma.romanisation} scale={scale} />
            )}
            {!isHidden && (
              <AppText variant="caption" color="textSecondary" numberOfLines={2} scale={scale}>
                {lemma.meanings[token.meaningIndex]}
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
  wideTile: { flexBasis: '45%', maxWidth: '49.5%' },
}));
