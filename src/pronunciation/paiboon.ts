import type { Tone } from '@/api/types';

const TONES_BY_MARK: Record<string, Tone> = {
  '\u0300': 'low',
  '\u0302': 'falling',
  '\u0301': 'high',
  '\u030C': 'rising',
};
const TONE_MARK_PATTERN = new RegExp(Object.keys(TONES_BY_MARK).join('|'), 'g');

interface Syllable {
  text: string;
  tone: Tone;
  /** The hyphen or space after the syllable; empty after the last one. */
  separator: string;
}

export function getTone(syllableText: string): Tone {
  const mark = syllableText.normalize('NFD').match(TONE_MARK_PATTERN)?.[0] ?? '';
  return TONES_BY_MARK[mark] ?? 'mid';
}

/** Splits the Paiboon romanisation of a word or a line. */
export function splitSyllables(romanisation: string): Syllable[] {
  return Array.from(
    romanisation.matchAll(/([^-\s]+)([-\s]*)/g),
    ([, text = '', separator = '']) => ({
      text,
      tone: getTone(text),
      separator,
    }),
  );
}

export function removeToneMarks(romanisation: string): string {
  return romanisation.normalize('NFD').replace(TONE_MARK_PATTERN, '');
}
