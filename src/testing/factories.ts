import type {
  DictionaryEntry,
  Lemma,
  Lesson,
  Token,
  Transcript,
  TranscriptLine,
} from '@/api/types';
import { splitSyllables } from '@/pronunciation/paiboon';
import type { Entitlement } from '@/subscription/entitlement';

export const TEST_NOW = new Date('2027-01-09T08:00:00Z');

const LINE_PERIOD_MS = 4000;
const LINE_DURATION_MS = 3000;
const FIRST_LINE_START_MS = 1000;

export function buildLemma(
  thai: string,
  romanisation: string,
  meaning: string,
  pos = 'noun',
): Lemma {
  const tones = splitSyllables(romanisation).map((syllable) => syllable.tone);
  return { id: thai, thai, romanisation, tones, pos, meanings: [meaning], meaningPos: [pos] };
}

const LEMMAS: Lemma[] = [
  buildLemma('สวัสดี', 'sà-wàt-dii', 'hello', 'interjection'),
  buildLemma('ขอ', 'kɔ̌ɔ', 'to ask for', 'verb'),
  buildLemma('กาแฟ', 'gaa-fɛɛ', 'coffee'),
  buildLemma('เย็น', 'yen', 'cold', 'adjective'),
  buildLemma('หวาน', 'wǎan', 'sweet', 'adjective'),
  buildLemma('ไหม', 'mái', 'question particle', 'particle'),
  buildLemma('น้ำแข็ง', 'nám-kɛ̌ng', 'ice'),
  buildLemma('ขอบคุณ', 'kɔ̀ɔp-kun', 'thank you', 'verb'),
];

type LineScript = [words: string[], english: string];

// มะลิ is a name and has no lemma.
const LINE_SCRIPTS: LineScript[] = [
  [['สวัสดี', 'มะลิ'], 'Hello, Mali.'],
  [['ขอ', 'กาแฟ', 'เย็น'], 'An iced coffee, please.'],
  [['หวาน', 'ไหม'], 'Would you like it sweet?'],
  [['ขอ', 'น้ำแข็ง'], 'Some ice, please.'],
  [['ขอบคุณ'], 'Thank you.'],
];

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: 'cafe',
    videoId: 'sample-cafe',
    title: 'Ordering at a café',
    topic: 'Food & drink',
    level: 'beginner',
    seriesId: null,
    part: null,
    partCount: null,
    durationSec: 20,
    isPreview: true,
    transcriptVersion: 1,
    coverUrl: null,
    coverWord: 'ร้าน',
    creatorName: '',
    creatorUrl: '',
    ...overrides,
  };
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    active: true,
    plan: 'yearly',
    inTrial: false,
    expiresAt: '2028-01-09T08:00:00.000Z',
    checkedAt: new Date().toISOString(),
    ...overrides,
  };
}

function findLemma(word: string): Lemma | undefined {
  return LEMMAS.find((lemma) => lemma.thai === word);
}

function buildToken(text: string, index: number, words: string[]): Token {
  const startChar = words.slice(0, index).join('').length;
  const lemmaId = findLemma(text)?.id ?? null;
  return { text, lemmaId, startChar, endChar: startChar + text.length, meaningIndex: 0 };
}

function buildLine(lessonId: string, index: number): TranscriptLine {
  const [words, english] = LINE_SCRIPTS[index % LINE_SCRIPTS.length]!;
  const startMs = FIRST_LINE_START_MS + index * LINE_PERIOD_MS;
  return {
    lessonId,
    index,
    startMs,
    endMs: startMs + LINE_DURATION_MS,
    thai: words.join(''),
    romanisation: words.map((word) => findLemma(word)?.romanisation ?? word).join(' '),
    english,
    tokens: words.map(buildToken),
  };
}

/** Lines run 1–4 s, 5–8 s, 9–12 s and so on. After five lines the text repeats. */
export function buildTranscript(
  lesson = buildLesson(),
  lineCount = LINE_SCRIPTS.length,
): Transcript {
  return {
    lessonId: lesson.id,
    transcriptVersion: lesson.transcriptVersion,
    lines: Array.from({ length: lineCount }, (_, index) => buildLine(lesson.id, index)),
    lemmas: LEMMAS,
  };
}

export function buildDictionaryEntry(): DictionaryEntry {
  const { lessonId, thai, romanisation, english } = buildLine('cafe', 1);
  return {
    lemmaId: 'กาแฟ',
    senses: [
      { pos: 'noun', meaning: 'coffee' },
      { pos: 'noun', meaning: 'coffee plant' },
    ],
    classifiers: ['แก้ว', 'ถ้วย'],
    examples: [{ lessonId, lessonTitle: 'Ordering at a café', thai, romanisation, english }],
    credit: 'Test dictionary',
  };
}
