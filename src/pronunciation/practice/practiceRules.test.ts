import { findConfusions, isCorrect, pickQuestions, scoreTone } from './practiceRules';

function buildWord(romanisation: string) {
  return { thai: 'คำ', romanisation, meaning: 'word' };
}

function buildAnswer(romanisation: string, ...chosenTones: string[]) {
  return { word: buildWord(romanisation), chosenTones };
}

function pickRomanisations(romanisations: string[], randomValue: number): string {
  const questions = pickQuestions(romanisations.map(buildWord), () => randomValue);
  return questions.map((word) => word.romanisation).join('');
}

test('a large vocabulary gives ten different words in the order of the random draws', () => {
  expect(pickRomanisations([...'abcdefghijkl'], 0.999)).toBe('lkjihgfedc');
});

test('a vocabulary of three words repeats evenly to make ten questions', () => {
  expect(pickRomanisations([...'abc'], 0)).toBe('abcabcabca');
});

test('a word without a romanisation is not asked', () => {
  expect(pickRomanisations(['', 'a'], 0)).toBe('aaaaaaaaaa');
});

test('one wrong syllable makes the answer wrong', () => {
  expect(isCorrect(buildAnswer('nám-kɛ̌ng', 'high', 'high'))).toBe(false);
});

test('a confusion counts mistakes in both directions and no correct choices', () => {
  const answers = [buildAnswer('nám-kɛ̌ng', 'rising', 'high'), buildAnswer('máa', 'high')];

  expect(findConfusions(answers)).toEqual([{ tones: ['high', 'rising'], count: 2 }]);
});

test('the three most frequent confusions are listed, most frequent first', () => {
  const answers = [
    buildAnswer('gaa-fɛɛ-yen', 'low', 'falling', 'high'),
    buildAnswer('nám-nám', 'rising', 'rising'),
  ];

  expect(findConfusions(answers).map((confusion) => confusion.tones)).toEqual([
    ['high', 'rising'],
    ['mid', 'low'],
    ['mid', 'falling'],
  ]);
});

test('a tone is scored over the syllables that have it', () => {
  const answers = [buildAnswer('gaa-fɛɛ', 'mid', 'low'), buildAnswer('máa', 'mid')];

  expect(scoreTone(answers, 'mid')).toEqual({ correctCount: 1, syllableCount: 2 });
});
