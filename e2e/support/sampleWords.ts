import { addHours } from 'date-fns/addHours';

import { TEST_NOW } from '@/testing/factories';
import { buildReviewLog, buildSavedWord } from '@/testing/wordFactories';
import type { SavedWord } from '@/vocab/savedWord';

export function getTimestamp(dayOffset: number): string {
  return addHours(TEST_NOW, dayOffset * 24).toISOString();
}

const SAMPLE_FIELDS: Partial<SavedWord>[] = [
  {
    thai: 'น้ำแข็ง',
    romanisation: 'nám-kɛ̌ng',
    meaning: 'ice',
    note: 'Literally "hard water": น้ำ + แข็ง.',
    logs: [
      buildReviewLog({ reviewedAt: getTimestamp(-5), grade: 'again', newIntervalDays: 0 }),
      buildReviewLog({ reviewedAt: getTimestamp(-3.9), grade: 'hard' }),
      buildReviewLog({ reviewedAt: getTimestamp(-3), prevIntervalDays: 1, newIntervalDays: 3 }),
    ],
  },
  { thai: 'กาแฟ', romanisation: 'gaa-fɛɛ', meaning: 'coffee', dueAt: getTimestamp(1.2) },
  {
    thai: 'เย็น',
    romanisation: 'yen',
    meaning: 'cold, cool, iced',
    pos: 'adjective',
    senses: [
      { pos: 'adjective', meaning: 'cold, cool, iced' },
      { pos: 'noun', meaning: 'evening' },
      { pos: 'adjective', meaning: 'calm' },
    ],
    sourceLine: {
      thai: 'ขอกาแฟเย็นแก้วหนึ่ง',
      english: 'One iced coffee, please.',
      startMs: 5000,
      startChar: 6,
      endChar: 10,
    },
    dueAt: getTimestamp(3),
  },
  { thai: 'อร่อย', romanisation: 'à-rɔ̀i', meaning: 'delicious', status: 'known' },
  {
    thai: 'ร้านสะดวกซื้อ',
    romanisation: 'ráan-sà-dùak-sʉ́ʉ',
    meaning: 'convenience store, a small shop that is open late',
    dueAt: getTimestamp(0.9),
  },
  { thai: 'เท่าไหร่', romanisation: 'tâo-rài', meaning: 'how much', dueAt: getTimestamp(8) },
  { thai: 'ใบเสร็จ', romanisation: 'bai-sèt', meaning: 'receipt', dueAt: getTimestamp(24) },
  { thai: 'ถุง', romanisation: 'tǔng', meaning: 'bag', dueAt: getTimestamp(31) },
];

/** In the order of the Vocab list, with dates relative to TEST_NOW. */
export const SAMPLE_WORDS = SAMPLE_FIELDS.map((fields, index) =>
  buildSavedWord({ createdAt: getTimestamp(-5 - index), ...fields }),
);
