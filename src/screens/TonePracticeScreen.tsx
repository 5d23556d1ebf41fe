import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { PracticeRound } from '@/pronunciation/practice/PracticeRound';
import { hasSyllables } from '@/pronunciation/practice/practiceRules';
import { NO_THAI_VOICE_MESSAGE } from '@/pronunciation/speechMessages';
import { useHasThaiVoice } from '@/pronunciation/useHasThaiVoice';
import { useAppSelector } from '@/store/hooks';
import { selectWords } from '@/vocab/selectors';
import { VocabGate } from '@/vocab/VocabGate';

import { BrowseLessonsButton } from './BrowseLessonsButton';

export function TonePracticeScreen(): ReactNode {
  const words = useAppSelector(selectWords);
  const isVoiceMissing = useHasThaiVoice() === false;
  const [isSoundOptional, setIsSoundOptional] = useState(false);
  const hasWords = words.some(hasSyllables);

  if (hasWords && (!isVoiceMissing || isSoundOptional)) return <PracticeRound words={words} />;
  return (
    <Screen>
      <StackHeader title="Practise tones" />
      <VocabGate>
        {hasWords ? (
          <EmptyState icon="volume-mute-outline" message={NO_THAI_VOICE_MESSAGE}>
            <Button label="Practise without sound" onPress={() => setIsSoundOptional(true)} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="pulse"
            message="Save a few words in a lesson, then practise their tones here."
          >
            <BrowseLessonsButton />
          </EmptyState>
        )}
      </VocabGate>
    </Screen>
  );
}
