import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DICTIONARY_DIRECTORY = path.join(__dirname, '../../server/content/dictionary');

/** The columns are thai, romanisation, pos, meanings and classifiers. */
export function readDictionaryRows(): string[][] {
  return readdirSync(DICTIONARY_DIRECTORY)
    .filter((name) => name.endsWith('.tsv'))
    .map((name) => readFileSync(path.join(DICTIONARY_DIRECTORY, name), 'utf8'))
    .flatMap((text) => text.trimEnd().split('\n').slice(1))
    .map((line) => line.split('\t'));
}
