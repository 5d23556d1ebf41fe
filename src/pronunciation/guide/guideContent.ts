import type { Tone } from '@/api/types';

/** A test compares each example with the core dictionary. */
export interface ExampleWord {
  thai: string;
  romanisation: string;
  meaning: string;
}

export interface Sound {
  symbol: string;
  description: string;
  example: ExampleWord;
}

export const TONE_GUIDE: Record<Tone, { mark: string; description: string; example: ExampleWord }> =
  {
    mid: {
      mark: 'a',
      description: 'Level, in the middle of your voice, like a thoughtful “umm”.',
      example: { thai: 'คา', romanisation: 'kaa', meaning: 'to be stuck' },
    },
    low: {
      mark: 'à',
      description: 'Starts low and sinks a little further, like a disappointed “oh”.',
      example: { thai: 'ข่า', romanisation: 'kàa', meaning: 'galangal' },
    },
    falling: {
      mark: 'â',
      description: 'Starts high, then drops steeply, like calling out “Hey!”',
      example: { thai: 'ค่า', romanisation: 'kâa', meaning: 'cost' },
    },
    high: {
      mark: 'á',
      description: 'Starts above the middle and climbs, like a startled “Huh?”',
      example: { thai: 'ค้า', romanisation: 'káa', meaning: 'to trade' },
    },
    rising: {
      mark: 'ǎ',
      description: 'Dips low, then swings up, like an expectant “Well?”',
      example: { thai: 'ขา', romanisation: 'kǎa', meaning: 'leg' },
    },
  };

/** The words of a set differ only in tone. */
export const MINIMAL_SETS: ExampleWord[][] = [
  [
    { thai: 'ไกล', romanisation: 'glai', meaning: 'far' },
    { thai: 'ใกล้', romanisation: 'glâi', meaning: 'near' },
  ],
  [
    { thai: 'มา', romanisation: 'maa', meaning: 'to come' },
    { thai: 'ม้า', romanisation: 'máa', meaning: 'horse' },
    { thai: 'หมา', romanisation: 'mǎa', meaning: 'dog' },
  ],
  [
    { thai: 'เสื่อ', romanisation: 'sʉ̀a', meaning: 'mat' },
    { thai: 'เสื้อ', romanisation: 'sʉ̂a', meaning: 'shirt' },
    { thai: 'เสือ', romanisation: 'sʉ̌a', meaning: 'tiger' },
  ],
];

export const VOWELS: Sound[] = [
  {
    symbol: 'ɔ',
    description: 'The vowel of “law”',
    example: { thai: 'รอ', romanisation: 'rɔɔ', meaning: 'to wait' },
  },
  {
    symbol: 'ɛ',
    description: 'The vowel of “air”',
    example: { thai: 'แม่', romanisation: 'mɛ̂ɛ', meaning: 'mother' },
  },
  {
    symbol: 'ə',
    description: 'The vowel of “her”',
    example: { thai: 'เจอ', romanisation: 'jəə', meaning: 'to meet' },
  },
  {
    symbol: 'ʉ',
    description: 'Say “oo” with a wide smile',
    example: { thai: 'มือ', romanisation: 'mʉʉ', meaning: 'hand' },
  },
  {
    symbol: 'aa',
    description: 'Doubled vowels are long',
    example: { thai: 'ชา', romanisation: 'chaa', meaning: 'tea' },
  },
];

export const CONSONANTS: Sound[] = [
  {
    symbol: 'bp',
    description: 'The p of “spin”',
    example: { thai: 'ปลา', romanisation: 'bplaa', meaning: 'fish' },
  },
  {
    symbol: 'dt',
    description: 'The t of “stop”',
    example: { thai: 'ตา', romanisation: 'dtaa', meaning: 'eye' },
  },
  {
    symbol: 'g',
    description: 'The k of “skin”',
    example: { thai: 'ไก่', romanisation: 'gài', meaning: 'chicken' },
  },
  {
    symbol: 'j',
    description: 'Between English j and ch',
    example: { thai: 'จาน', romanisation: 'jaan', meaning: 'plate' },
  },
  {
    symbol: 'ng',
    description: 'The end of “sing”',
    example: { thai: 'งู', romanisation: 'nguu', meaning: 'snake' },
  },
];
