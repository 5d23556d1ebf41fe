import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScrollCard } from '@/components/ScrollCard';
import { useAnnouncement } from '@/device/useAnnouncement';
import { useSetting } from '@/settings/useSetting';
import { spacing, useIsShortWindow, useIsWideWindow } from '@/theme';

import { Headword } from '../Headword';
import { splitSyllables } from '../paiboon';
import { SpeakButton } from '../SpeakButton';
import { getSpokenSpelling } from '../spokenSpelling';
import { useHasThaiVoice } from '../useHasThaiVoice';
import { useSpeakThai } from '../useSpeakThai';
import { type Answer, isComplete, isCorrect } from './practiceRules';
import { SyllableFeedback } from './SyllableFeedback';
import { SyllableSlots } from './SyllableSlots';

interface QuestionCardProps {
  answer: Answer;
  onClearFrom: (syllableIndex: number) => void;
}

function describeStep(answer: Answer): string {
  if (isComplete(answer)) return isCorrect(answer) ? 'Correct' : 'Not quite';
  return splitSyllables(answer.word.romanisation).length === 1
    ? 'Which tone is it?'
    : `Which tone is syllable ${answer.chosenTones.length + 1}?`;
}

export function QuestionCard({ answer, onClearFrom }: QuestionCardProps): ReactNode {
  const textScale = useSetting('textScale');
  const isShortWindow = useIsShortWindow('wordCard');
  const isWideWindow = useIsWideWindow();
  const hasThaiVoice = useHasThaiVoice();
  const { speakThai } = useSpeakThai();
  const spokenThai = getSpokenSpelling(answer.word);
  const stepDescription = describeStep(answer);

  useEffect(() => {
    if (hasThaiVoice) void speakThai(spokenThai);
  }, [hasThaiVoice, speakThai, spokenThai]);

  useAnnouncement(stepDescription);

  return (
    <ScrollCard contentContainerStyle={[styles.content, isWideWindow && styles.row]}>
      <View style={isWideWindow && styles.pane}>
        <Headword thai={answer.word.thai} scale={textScale} />
        <View style={[styles.details, isShortWindow && styles.row]}>
          <AppText
            color="textSecondary"
            align="center"
            scale={textScale}
            numberOfLines={2}
            style={styles.meaning}
          >
            {answer.word.meaning}
          </AppText>
          {hasThaiVoice && <SpeakButton thai={spokenThai} />}
        </View>
      </View>
      <View style={[styles.step, isWideWindow && styles.pane]}>
        <AppText variant="sectionTitle" align="center">
          {stepDescription}
        </AppText>
        {isComplete(answer) ? (
          <SyllableFeedback answer={answer} scale={textScale} />
        ) : (
          <SyllableSlots answer={answer} scale={textScale} onClearFrom={onClearFrom} />
        )}
      </View>
    </ScrollCard>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', gap: spacing.lg, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  pane: { flex: 1 },
  details: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  meaning: { flexShrink: 1 },
  step: { gap: spacing.md },
});
