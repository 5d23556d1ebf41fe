import { buildLemma, buildTranscript } from '@/testing/factories';

import { countSelectedWords, toggleSelectedWord } from './selectionRules';

function buildWord(thai: string, lineIndex: number) {
  const line = { ...buildTranscript().lines[0]!, index: lineIndex };
  return { line, token: line.tokens[0]!, lemma: buildLemma(thai, 'kam', 'word') };
}

const FIFTY_WORDS = Array.from({ length: 50 }, (_, index) => buildWord(`คำ${index}`, index));

test('toggling a selected word removes only that position', () => {
  const selection = [buildWord('ขอ', 1), buildWord('ขอ', 3)];

  expect(toggleSelectedWord(selection, buildWord('ขอ', 1))).toEqual([buildWord('ขอ', 3)]);
});

test('a lemma selected in two lines counts once', () => {
  expect(countSelectedWords([buildWord('ขอ', 1), buildWord('ขอ', 3)])).toBe(1);
});

test('the 50th word is accepted', () => {
  expect(toggleSelectedWord(FIFTY_WORDS.slice(1), buildWord('ขอ', 60))).toHaveLength(50);
});

test('the 51st word is refused', () => {
  expect(toggleSelectedWord(FIFTY_WORDS, buildWord('ขอ', 60))).toBeNull();
});

test('a full selection accepts another position of a selected lemma', () => {
  expect(toggleSelectedWord(FIFTY_WORDS, buildWord('คำ0', 60))).toHaveLength(51);
});
