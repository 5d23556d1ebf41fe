import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableSurface } from '@/components/PressableSurface';
import { createThemedStyles, radii, spacing } from '@/theme';

import { splitSyllables } from './paiboon';
import { ToneContour } from './ToneContour';
import { TONE_LABELS } from './tones';

// A tile with its contour beside its text: the contour with the padding, and "Falling tone".
const FIXED_TILE_WIDTH = 62;
const SCALED_TILE_WIDTH = 74;

interface ToneTilesProps {
  romanisation: string;
  scale?: number;
}

/** One tile per syllable, with its contour and tone name. A tile opens the tone guide. */
export function ToneTiles({ romanisation, scale = 1 }: ToneTilesProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const syllables = splitSyllables(romanisation);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const tileWidth = (width + spacing.sm) / syllables.length - spacing.sm;
  const isCompact = tileWidth < FIXED_TILE_WIDTH + SCALED_TILE_WIDTH * scale * fontScale;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.tiles}>
      {syllables.map(({ text, tone }, index) => (
        <PressableSurface
          key={index}
          aria-label={`${text}, ${tone} tone`}
          accessibilityHint="Opens the tone guide"
          onPress={() => navigation.navigate('ToneGuide', { tone })}
          style={[styles.tile, !isCompact && styles.wideTile]}
        >
          <ToneContour tone={tone} width={36} />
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
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  wideTile: { flexBasis: 0, flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.md },
  compactText: { alignItems: 'center' },
}));
