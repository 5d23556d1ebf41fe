import type { SavedWord } from '../savedWord';

const HEADER_LINES = [
  '#separator:Tab',
  '#html:true',
  '#notetype:Basic',
  '#columns:Front\tBack\tTags',
  '#tags column:3',
];

// HTML syntax, the field separator and quote, the bracket of Anki's [sound:…] and [latex] tags, and
// spreadsheet formula operators.
const RESERVED_CHARACTER_PATTERN = /[&<>\t"[=+@]/g;

function escapeText(text: string): string {
  return text
    .replace(RESERVED_CHARACTER_PATTERN, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

/** The field starts with a tag, so it is neither an Anki comment nor a spreadsheet formula. */
function buildField(paragraphs: string[]): string {
  const html = paragraphs
    .filter((text) => text !== '')
    .map((text) => `<p>${escapeText(text)}</p>`)
    .join('');
  return `"${html}"`;
}

function buildRow(word: SavedWord): string {
  const front = buildField([word.thai, word.romanisation]);
  const back = buildField([
    word.pos === '' ? word.meaning : `${word.meaning} (${word.pos})`,
    `${word.sourceLine.thai}\n${word.sourceLine.english}`.trim(),
    word.note,
  ]);
  return [front, back, word.status === 'known' ? 'siang known' : 'siang'].join('\t');
}

/** Returns a text file for Anki's importer, with one Basic note for each word. */
export function serialiseAnkiFile(words: readonly SavedWord[]): string {
  return [...HEADER_LINES, ...words.map(buildRow), ''].join('\n');
}
