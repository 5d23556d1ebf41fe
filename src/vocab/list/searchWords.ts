import { removeToneMarks } from '@/pronunciation/paiboon';

import { mapInBatches } from '../batches';
import type { SavedWord } from '../savedWord';

export type StatusFilter = SavedWord['status'] | 'all';

interface SearchEntry {
  romanisation: string;
  /** The words of the meanings and the note, each preceded by a space. */
  english: string;
  /** The comma-separated parts of the saved meaning. */
  glosses: string[];
}

/** What each spelling from a plain keyboard may stand for in Paiboon. */
const PAIBOON_PATTERNS: Record<string, string> = {
  kh: 'kh?',
  ph: 'ph?',
  th: 'th?',
  ae: '(?:ae|ɛ)',
  aw: '(?:aw|ɔ)',
  or: '(?:[oɔ]r|ɔ)',
  oe: '(?:oe|ə)',
  er: '(?:[eɛə]r|ə)',
  ue: '(?:ue|ʉ)',
  eu: '(?:eu|ʉ)',
  e: '[eɛə]',
  o: '[oɔ]',
  u: '[uʉ]',
};
const PLAIN_SPELLING_PATTERN = new RegExp(Object.keys(PAIBOON_PATTERNS).join('|'), 'g');

// Words are immutable, so a change to one word rebuilds only its own entry.
const entryCache = new WeakMap<SavedWord, SearchEntry>();

/** Unifies input sequences that look alike. Tone marks remain: they distinguish words. */
function normaliseThai(text: string): string {
  return text
    .replace(/[\s\u200B-\u200D]/g, '')
    .replaceAll('\u0E40\u0E40', '\u0E41')
    .replace(/\u0E4D([\u0E48-\u0E4B]?)\u0E32/g, '$1\u0E33');
}

/** Removes tones, syllable boundaries and vowel length. */
function normaliseRomanisation(text: string): string {
  return removeToneMarks(text.toLowerCase())
    .replace(/[-\s]/g, '')
    .replace(/([aeiouɛɔəʉ])\1+/g, '$1');
}

/** Removes case, accents and punctuation. */
function normaliseEnglish(text: string): string {
  return removeToneMarks(text.toLowerCase())
    .replace(/[-\s.,;:!?/()[\]"“”'‘’]+/g, ' ')
    .trim();
}

function getSearchEntry(word: SavedWord): SearchEntry {
  const cachedEntry = entryCache.get(word);
  if (cachedEntry) return cachedEntry;

  const texts = [word.meaning, ...word.senses.map((sense) => sense.meaning), word.note];
  const entry = {
    romanisation: normaliseRomanisation(word.romanisation),
    english: ` ${normaliseEnglish(texts.join(' '))}`,
    glosses: word.meaning.toLowerCase().split(/[,;] /),
  };
  entryCache.set(word, entry);
  return entry;
}

/** Builds missing entries in the background, so that the first keystroke does not have to. */
export async function indexWords(words: readonly SavedWord[]): Promise<void> {
  const unindexedWords = words.filter((word) => !entryCache.has(word));
  await mapInBatches(unindexedWords, getSearchEntry);
}

/** Returns null if `query` has a character that no romanisation has. */
function buildRomanisationPattern(query: string): RegExp | null {
  const letters = normaliseRomanisation(query);
  if (!/^[a-zɛɔəʉ]+$/.test(letters)) return null;
  const source = letters.replace(
    PLAIN_SPELLING_PATTERN,
    (spelling) => PAIBOON_PATTERNS[spelling] ?? spelling,
  );
  // A final "a" may be the first half of "ae".
  return new RegExp(source.replace(/a$/, '[aɛ]'));
}

/** `words` is oldest first. Returns exact matches, then partial ones, each newest first. */
export function searchWords(
  words: readonly SavedWord[],
  query: string,
  statusFilter: StatusFilter,
): SavedWord[] {
  const candidates = words
    .filter((word) => statusFilter === 'all' || word.status === statusFilter)
    .reverse();
  const thaiQuery = normaliseThai(query);
  if (thaiQuery === '') return candidates;

  const romanisationPattern = buildRomanisationPattern(query);
  const englishQuery = normaliseEnglish(query);
  const englishWordStart = ` ${englishQuery}`;
  const exactMatches: SavedWord[] = [];
  const partialMatches: SavedWord[] = [];

  for (const word of candidates) {
    const { romanisation, english, glosses } = getSearchEntry(word);
    const matchedLetters = romanisationPattern?.exec(romanisation)?.[0];
    const isEnglishMatch = englishQuery !== '' && english.includes(englishWordStart);
    if (matchedLetters === undefined && !isEnglishMatch && !word.thai.includes(thaiQuery)) continue;

    const isExact =
      word.thai === thaiQuery || matchedLetters === romanisation || glosses.includes(englishQuery);
    (isExact ? exactMatches : partialMatches).push(word);
  }
  return [...exactMatches, ...partialMatches];
}
