import { buildSavedWord } from '@/testing/wordFactories';

import { searchWords, type StatusFilter } from './searchWords';

const WORDS = [
  { thai: 'น้ำ', romanisation: 'náam', meaning: 'water' },
  { thai: 'น้ำแข็ง', romanisation: 'nám-kɛ̌ng', meaning: 'ice', status: 'known' },
  { thai: 'กาแฟ', romanisation: 'gaa-fɛɛ', meaning: 'coffee', note: 'Heard at the café' },
  { thai: 'ข้าว', romanisation: 'kâao', meaning: 'rice' },
  { thai: 'ข่าว', romanisation: 'kàao', meaning: 'news' },
  { thai: 'ขอบคุณ', romanisation: 'kɔ̀ɔp-kun', meaning: 'thank you' },
  { thai: 'ซื้อ', romanisation: 'sʉ́ʉ', meaning: 'to buy' },
  {
    thai: 'เงิน',
    romanisation: 'ngən',
    meaning: 'money',
    senses: [{ pos: 'noun', meaning: 'silver' }],
  },
].map(buildSavedWord);

function findThai(query: string, statusFilter: StatusFilter = 'all') {
  return searchWords(WORDS, query, statusFilter).map((word) => word.thai);
}

test.each([
  ['gaafae', 'กาแฟ'],
  ['gaa fae', 'กาแฟ'],
  ['gaa-fɛɛ', 'กาแฟ'],
  ['Gafe', 'กาแฟ'],
  ['gaafa', 'กาแฟ'],
  ['nám-kɛ̌ng', 'น้ำแข็ง'],
  ['kop kun', 'ขอบคุณ'],
  ['kawp', 'ขอบคุณ'],
  ['korp', 'ขอบคุณ'],
  ['khop khun', 'ขอบคุณ'],
  ['sue', 'ซื้อ'],
  ['seu', 'ซื้อ'],
  ['ngoen', 'เงิน'],
  ['ngern', 'เงิน'],
])('the romanisation "%s" finds %s', (query, expectedThai) => {
  expect(findThai(query)).toEqual([expectedThai]);
});

test('ข้าว does not find ข่าว', () => {
  expect(findThai('ข้าว')).toEqual(['ข้าว']);
});

test.each([
  ['sara e typed twice', 'กา\u0E40\u0E40ฟ', 'กาแฟ'],
  ['a zero-width space', 'กา\u200Bแฟ', 'กาแฟ'],
  ['a decomposed sara am', 'น\u0E4D\u0E49\u0E32แข็ง', 'น้ำแข็ง'],
])('Thai with %s finds the word', (_, query, expectedThai) => {
  expect(findThai(query)).toEqual([expectedThai]);
});

test('English matches only at the start of a word', () => {
  expect(findThai('ICE ')).toEqual(['น้ำแข็ง']);
});

test("a lemma's other meanings are searched", () => {
  expect(findThai('silv')).toEqual(['เงิน']);
});

test('notes are searched without accents', () => {
  expect(findThai('the cafe')).toEqual(['กาแฟ']);
});

test('an exact match comes before a newer partial match', () => {
  expect(findThai('nam')).toEqual(['น้ำ', 'น้ำแข็ง']);
});

test('the status filter applies to matches', () => {
  expect(findThai('น้ำ', 'review')).toEqual(['น้ำ']);
});

test('a blank query lists the newest word first', () => {
  expect(findThai(' ').slice(0, 2)).toEqual(['เงิน', 'ซื้อ']);
});

test.each(['.*', '(', '\\', '?'])('the query "%s" is text and finds nothing', (query) => {
  expect(findThai(query)).toEqual([]);
});
