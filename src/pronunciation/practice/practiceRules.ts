import type { Tone } from '@/api/types';

import { splitSyllables } from '../paiboon';
import { TONES } from '../tones';

const QUESTION_COUNT = 10;
const MAX_CONFUSION_COUNT = 3;

export interface PracticeWord {
  thai: string;
  romanisation: string;
  meaning: string;
}

export interface Answer {
  word: PracticeWord;
  /** In syllable order. It is shorter than the word until the question is answered. */
  chosenTones: Tone[];
}

interface Choice {
  correctTone: Tone;
  chosenTone: Tone | undefined;
}

interface ToneScore {
  correctCount: number;
  syllableCount: number;
}

export interface Confusion {
  tones: [Tone, Tone];
  /** How often either tone was chosen for the other. */
  count: number;
}

/** Words in random order. A vocabulary smaller than QUESTION_COUNT repeats in that order. */
export function pickQuestions(
  words: readonly PracticeWord[],
  getRandom: () => number,
): PracticeWord[] {
  const candidates = words.filter(hasSyllables);
  const sample: PracticeWord[] = [];
  while (sample.length < QUESTION_COUNT && candidates.length > 0) {
    sample.push(...candidates.splice(Math.floor(getRandom() * candidates.length), 1));
  }
  return Array.from({ length: QUESTION_COUNT }, () => sample)
    .flat()
    .slice(0, QUESTION_COUNT);
}

/** An imported word can lack a romanisation. */
export function hasSyllables(word: PracticeWord): boolean {
  return /[^-\s]/.test(word.romanisation);
}

export function isComplete({ word, chosenTones }: Answer): boolean {
  return chosenTones.length === splitSyllables(word.romanisation).length;
}

function getChoices({ word, chosenTones }: Answer): Choice[] {
  return splitSyllables(word.romanisation).map((syllable, index) => ({
    correctTone: syllable.tone,
    chosenTone: chosenTones[index],
  }));
}

function isCorrectChoice({ correctTone, chosenTone }: Choice): boolean {
  return chosenTone === correctTone;
}

export function isCorrect(answer: Answer): boolean {
  return getChoices(answer).every(isCorrectChoice);
}

/** The pairs of tones that were confused most, most often first. */
export function findConfusions(answers: Answer[]): Confusion[] {
  const choices = answers.flatMap(getChoices);
  const tonePairs = TONES.flatMap((firstTone, index) =>
    TONES.slice(index + 1).map((secondTone): [Tone, Tone] => [firstTone, secondTone]),
  );
  return tonePairs
    .map((tones) => ({
      tones,
      count: choices.filter(({ correctTone, chosenTone }) =>
        tones.every((tone) => tone === correctTone || tone === chosenTone),
      ).length,
    }))
    .filter((confusion) => confusion.count > 0)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_CONFUSION_COUNT);
}

/** How many of the answered syllables have `tone`, and for how many of those it was chosen. */
export function scoreTone(answers: Answer[], tone: Tone): ToneScore {
  const choices = answers.flatMap(getChoices).filter((choice) => choice.correctTone === tone);
  return {
    correctCount: choices.filter(isCorrectChoice).length,
    syllableCount: choices.length,
  };
}
