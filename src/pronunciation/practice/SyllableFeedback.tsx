import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { durationsMs } from '@/theme';

import { splitSyllables } from '../paiboon';
import { ToneContour } from '../ToneContour';
import { TONE_LABELS } from '../tones';
import type { Answer } from './practiceRules';
import { useTileStyles } from './useTileStyles';

/** The correct tone of each syllable, and the learner's choice where it differs. */
export function SyllableFeedback({ answer, scale }: { answer: Answer; scale: number }): ReactNode {
  const styles = useTileStyles();
  const navigation = useNavigation();
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.transition)} style={styles.tiles}>
      {splitSyllables(answer.word.romanisation).map(({ text, tone }, index) => {
        const chosenTone = answer.chosenTones[index];
        const isWrong = chosenTone !== tone;
        return (
          <PressableSurface
            key={index}
            aria-label={`${text}, ${tone} tone, ${isWrong ? `not ${chosenTone}` : 'correct'}`}
            accessibilityHint="Opens the tone guide"
            onPress={() => navigation.navigate('ToneGuide', { tone })}
            style={[styles.tile, isWrong && styles.wrong]}
          >
            <ToneContour tone={tone} />
            <AppText variant="syllable" color={tone} scale={scale}>
              {text}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {TONE_LABELS[tone]}
            </AppText>
            {isWrong ? (
              <AppText variant="captionStrong" color="danger">
                not {chosenTone}
              </AppText>
            ) : (
              <Icon name="checkmark-circle" size={18} />
            )}
          </PressableSurface>
        );
      })}
    </Animated.View>
  );
}
