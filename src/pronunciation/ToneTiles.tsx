import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { splitSyllables } from './paiboon';
import { ToneContour } from './ToneContour';
import { TONE_LABELS } from './tones';
import { AppText } from '@/components/AppText';
import { PressableSurface } from '@/components/PressableSurface';
import { createThemedStyles, radii, spacing } from '@/theme';

const MAX_WIDE_TILE_COUNT = 2;

interface ToneTilesProps {
  romanisation: string;
  scale?: number;
}

/** One tile per syllable, with its contour and tone name. A tile opens the tone guide. */
export function ToneTiles({ romanisation, scale = 1 }: ToneTilesProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const syllables = splitSyllables(romanisation);
  const isCompact = syllables.length > MAX_WIDE_TILE_COUNT;
  return (
    <View style={styles.tiles}>
      {syllables.map(({ text, tone }, index) => (
        <PressableSurface
          key={index}
          aria-label={`${text}, ${tone} tone`}
          accessibilityHint="Opens the tone guide"
          onPress={() => navigation.navigate('ToneGuide', { tone })}
          style={[styles.tile, isCompact && styles.compactTile]}
        >
          <ToneContour tone={tone} width={isCompact ? 36 : 44} />
          <View style={isCompact && styles.compactText}>
            <AppText variant="syllable" color={tone} scale={scale}>
              {text}
            </AppText>
            <AppText variant="caption" color="textMuted" scale={scale}>
              {TONE_LABELS[tone]} tone
            </AppText>
          </View>
        </PressableSurface>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  compactTile: { minWidth: '22%', flexDirection: 'column', gap: 0, paddingHorizontal: spacing.xs },
  compactText: { alignItems: 'center' },
}));
