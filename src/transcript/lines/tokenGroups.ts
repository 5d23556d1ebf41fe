import type { Token } from '@/api/types';

const OPENING_MARK_PATTERN = /^[([{“‘«]$/;
const CLOSING_MARK_PATTERN = /^[ๆฯ)\]}”’».,!?:;…%]$/;
const STRAIGHT_QUOTE_PATTERN = /^["']$/;
const THAI_CONSONANT_PATTERN = /[ก-ฮ]/;

/** A word with the marks that must stay on its row, or a run of text that is not a word. */
interface TokenGroup {
  text: string;
  /** Undefined for numbers, symbols and foreign words that the dictionary lacks. */
  word: Token | undefined;
  /** Thai separates phrases with a space. */
  endsPhrase: boolean;
}

function isWord(token: Token): boolean {
  return token.lemmaId !== null || THAI_CONSONANT_PATTERN.test(token.text);
}

/** Straight quotation marks alternate between opening and closing. */
function getMarkKind(token: Token, tokens: Token[]): 'opening' | 'closing' | undefined {
  if (OPENING_MARK_PATTERN.test(token.text)) return 'opening';
  if (CLOSING_MARK_PATTERN.test(token.text)) return 'closing';
  if (!STRAIGHT_QUOTE_PATTERN.test(token.text)) return undefined;
  const quoteIndex = tokens.filter(({ text }) => text === token.text).indexOf(token);
  return quoteIndex % 2 === 0 && token !== tokens.at(-1) ? 'opening' : 'closing';
}

function continuesGroup(group: Token[], token: Token, tokens: Token[]): boolean {
  const previousToken = group.at(-1);
  if (!previousToken) return false;
  if (getMarkKind(token, tokens) === 'closing') return true;
  if (group.some(isWord)) return false;
  if (getMarkKind(previousToken, tokens) === 'opening') return true;
  return !isWord(token) && token.startChar === previousToken.endChar;
}

/** Divides a line into the units that wrap, so that no row starts with ๆ or a closing mark. */
export function groupTokens(thai: string, tokens: Token[]): TokenGroup[] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    const lastGroup = groups.at(-1) ?? [];
    if (continuesGroup(lastGroup, token, tokens)) lastGroup.push(token);
    else groups.push([token]);
  }
  return groups.map((group) => {
    const endChar = Math.max(...group.map((token) => token.endChar));
    return {
      text: thai.slice(group[0]?.startChar, endChar),
      word: group.find(isWord),
      endsPhrase: /\s/.test(thai.charAt(endChar)),
    };
  });
}
