import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableSurface } from '@/components/PressableSurface';

import { removeToneMarks, splitSyllables } from '../paiboon';
import { ToneContour } from '../ToneContour';
import { TONE_LABELS } from '../tones';
import type { Answer } from './practiceRules';
import { useTileStyles } from './useTileStyles';

interface SyllableSlotsProps {
  answer: Answer;
  scale: number;
  /** Clears the choices from this syllable on. */
  onClearFrom: (syllableIndex: number) => void;
}

/** The syllables of an open question. Nothing in them depends on the correct tones. */
export function SyllableSlots({ answer, scale, onClearFrom }: SyllableSlotsProps): ReactNode {
  const styles = useTileStyles();
  const { word, chosenTones } = answer;
  return (
    <View style={styles.tiles}>
      {splitSyllables(removeToneMarks(word.romanisation)).map(({ text }, index) => {
        const chosenTone = chosenTones[index];
        const syllable = (
          <AppText variant="syllable" scale={scale}>
            {text}
          </AppText>
        );
        if (chosenTone) {
          return (
            <PressableSurface
              key={index}
              aria-label={`${text}, you chose ${chosenTone}`}
              accessibilityHint="Clears the choice"
              onPress={() => onClearFrom(index)}
              style={styles.tile}
            >
              <ToneContour tone={chosenTone} color="text" />
              {syllable}
              <AppText variant="caption" color="textMuted">
                {TONE_LABELS[chosenTone]}
              </AppText>
            </PressableSurface>
          );
        }
        const isCurrent = index === chosenTones.length;
        return (
          <View
            key={index}
            accessible
            aria-label={`${text}, ${isCurrent ? 'current syllable' : 'not answered'}`}
            style={[styles.tile, isCurrent && styles.current]}
          >
            {syllable}
          </View>
        );
      })}
    </View>
  );
}
