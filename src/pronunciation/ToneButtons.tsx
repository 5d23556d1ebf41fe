import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/api/types';
import { AppText } from '@/components/AppText';
import { ChoiceButton } from '@/components/ChoiceButton';
import { createThemedStyles } from '@/theme';

import { ToneContour } from './ToneContour';
import { TONE_LABELS, TONES } from './tones';

interface ToneButtonsProps {
  /** Makes the buttons a radio group. */
  selectedTone?: Tone;
  onPress: (tone: Tone) => void;
}

export function ToneButtons({ selectedTone, onPress }: ToneButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={selectedTone && 'radiogroup'} style={styles.row}>
      {TONES.map((tone) => {
        const isSelected = tone === selectedTone;
        const color = isSelected ? 'onPrimary' : tone;
        return (
          <ChoiceButton
            key={tone}
            role={selectedTone ? 'radio' : 'button'}
            aria-label={TONE_LABELS[tone]}
            aria-checked={selectedTone && isSelected}
            onPress={() => onPress(tone)}
            style={isSelected && styles.selected}
          >
            <ToneContour tone={tone} width={36} color={color} />
            <AppText variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {TONE_LABELS[tone]}
            </AppText>
          </ChoiceButton>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
