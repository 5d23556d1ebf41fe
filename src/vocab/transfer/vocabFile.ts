import { z } from 'zod';

import { getCurrentVersion, migrateValue } from '@/store/migrations';

import { mapInBatches, splitIntoBatches } from '../batches';
import { type SavedWord, savedWordSchema, timestampSchema, WORD_MIGRATIONS } from '../savedWord';

const FORMAT_NAME = 'siang-vocab';
// At three bytes a character, this and a full page of logs keep a stored value under 1 MB.
const MAX_WORD_TEXT_LENGTH = 100_000;

const WRONG_FILE_MESSAGE = 'This is not a Siang vocab file. Choose a file made by Export vocab.';
const DAMAGED_FILE_MESSAGE = 'This file is incomplete or is not valid JSON. Export it again.';

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const versionSchema = z.object({ version: z.int().min(1) });
const bodySchema = z.object({ exportedAt: timestampSchema, words: z.array(z.unknown()) });

export interface VocabFile {
  exportedAt: string;
  words: SavedWord[];
}

/** Its message is written for the learner. */
export class VocabFileError extends Error {}

/** Yields JSON with one word on each line, one batch of words at a time. */
export function* serialiseVocabFile(words: readonly SavedWord[], now: Date): Generator<string> {
  yield `{
"format": "${FORMAT_NAME}",
"version": ${getCurrentVersion(WORD_MIGRATIONS)},
"exportedAt": "${now.toISOString()}",
"words": [`;
  for (const [index, batch] of splitIntoBatches(words).entries()) {
    const lines = batch.map((word) => `\n${JSON.stringify(word)}`).join(',');
    yield index === 0 ? lines : `,${lines}`;
  }
  yield '\n]\n}\n';
}

function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(text.trimStart());
  } catch {
    const hasFormatName = text.includes(`"${FORMAT_NAME}"`);
    throw new VocabFileError(hasFormatName ? DAMAGED_FILE_MESSAGE : WRONG_FILE_MESSAGE);
  }
}

function parseFields<Value>(schema: z.ZodType<Value>, value: unknown, subject: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw new VocabFileError(
    fieldPath ? `${subject} has no valid "${fieldPath}".` : `${subject} is not valid.`,
  );
}

function parseWord(value: unknown, index: number, version: number): SavedWord {
  const subject = `Word ${index + 1} in this file`;
  const word = parseFields(savedWordSchema, migrateValue(value, version, WORD_MIGRATIONS), subject);
  if (JSON.stringify({ ...word, logs: [] }).length > MAX_WORD_TEXT_LENGTH) {
    throw new VocabFileError(`${subject} has too much text.`);
  }
  return word;
}

/** Rejects with a VocabFileError unless every word in `text` is valid. */
export async function parseVocabFile(text: string): Promise<VocabFile> {
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) throw new VocabFileError(WRONG_FILE_MESSAGE);

  const { version } = parseFields(versionSchema, json, 'This file');
  if (version > getCurrentVersion(WORD_MIGRATIONS)) {
    throw new VocabFileError('This file is from a newer version of Siang. Update the app first.');
  }

  const body = parseFields(bodySchema, json, 'This file');
  const words = await mapInBatches(body.words, (value, index) => parseWord(value, index, version));
  return { exportedAt: body.exportedAt, words };
}
