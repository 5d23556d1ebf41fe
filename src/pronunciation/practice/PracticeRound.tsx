import { type ReactNode, useState } from 'react';

import type { Tone } from '@/api/types';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ProgressHeader } from '@/components/ProgressHeader';
import { ResultActions } from '@/components/ResultActions';
import { Screen } from '@/components/Screen';
import { StepButton } from '@/components/StepButton';
import { playLightHaptic } from '@/device/haptics';

import { PracticeResult } from './PracticeResult';
import { type Answer, isComplete, pickQuestions, type PracticeWord } from './practiceRules';
import { QuestionCard } from './QuestionCard';
import { ToneButtons } from '../ToneButtons';

export function PracticeRound({ words }: { words: readonly PracticeWord[] }): ReactNode {
  const [questions, setQuestions] = useState(() => pickQuestions(words, Math.random));
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [chosenTones, setChosenTones] = useState<Tone[]>([]);
  const word = questions[answers.length];
  const answer = word && { word, chosenTones };

  function chooseTone(tone: Tone): void {
    playLightHaptic();
    setChosenTones([...chosenTones, tone]);
  }

  function recordAnswer(completeAnswer: Answer): void {
    setAnswers([...answers, completeAnswer]);
    setChosenTones([]);
  }

  function restartRound(): void {
    setQuestions(pickQuestions(words, Math.random));
    setAnswers([]);
  }

  function renderFooter(): ReactNode {
    if (!answer) return <ResultActions restartLabel="Practise again" onRestart={restartRound} />;
    if (isComplete(answer))
      return <StepButton label="Continue" onAdvance={() => recordAnswer(answer)} />;
    return (
      <DoubleTapGuard>
        <ToneButtons onPress={chooseTone} />
      </DoubleTapGuard>
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <ProgressHeader
        closeLabel="Close practice"
        completedCount={answers.length}
        totalCount={questions.length}
      />
      {answer ? (
        <QuestionCard
          key={answers.length}
          answer={answer}
          onClearFrom={(syllableIndex) => setChosenTones(chosenTones.slice(0, syllableIndex))}
        />
      ) : (
        <PracticeResult answers={answers} />
      )}
    </Screen>
  );
}
