import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { KeyValueStorage, StorageEntry } from '@/store/keyValueStorage';
import { getCurrentVersion, migrateValue } from '@/store/migrations';

import { splitIntoBatches } from '../batches';
import { type SavedWord, savedWordSchema, WORD_MIGRATIONS } from '../savedWord';

export const WORD_KEY_PREFIX = 'word:';

// A log is at most 300 bytes of JSON, so this many leave room for the word within 1 MB.
const MAX_LOGS_PER_VALUE = 2000;

const storedValueSchema = z.object({
  version: z.int(),
  word: z.looseObject({ logs: z.array(z.unknown()) }),
  /** The keys of the values that hold the logs before `word.logs`, oldest first. */
  logPageKeys: z.array(z.string()),
});

/** A word with the storage keys that hold it. */
interface WordRecord {
  word: SavedWord;
  wordKey: string;
  logPageKeys: string[];
}

/** The key is random, so a newly saved or restored word never overwrites an unreadable one. */
export function createWordKey(): string {
  return WORD_KEY_PREFIX + nanoid();
}

/**
 * Returns the entries in write order: any log pages, then the word that refers to them. A page with
 * other logs has another key, so an interrupted write leaves the previous word and its pages intact.
 */
export function serialiseWord(word: SavedWord, wordKey: string): StorageEntry[] {
  const logPages = splitIntoBatches(word.logs, MAX_LOGS_PER_VALUE);
  const latestLogs = logPages.pop() ?? [];
  const pageEntries = logPages.map((logs): StorageEntry => [
    `logs:${wordKey}:${logs.at(0)?.id}:${logs.at(-1)?.id}`,
    JSON.stringify(logs),
  ]);
  const storedValue: z.infer<typeof storedValueSchema> = {
    version: getCurrentVersion(WORD_MIGRATIONS),
    word: { ...word, logs: latestLogs },
    logPageKeys: pageEntries.map(([key]) => key),
  };
  return [...pageEntries, [wordKey, JSON.stringify(storedValue)]];
}

async function readRequiredValue(storage: KeyValueStorage, key: string): Promise<string> {
  const value = await storage.getItem(key);
  if (value === null) throw new Error(`storage has no value: key=${key}`);
  return value;
}

async function readRecord(
  storage: KeyValueStorage,
  wordKey: string,
  prefetchedValue: string | null | undefined,
): Promise<WordRecord> {
  const value = prefetchedValue ?? (await readRequiredValue(storage, wordKey));
  const { version, word, logPageKeys } = storedValueSchema.parse(JSON.parse(value));
  const logPages: unknown[] = [];
  for (const key of logPageKeys) logPages.push(JSON.parse(await readRequiredValue(storage, key)));

  const logs = [...logPages, word.logs].flat();
  const migratedWord = migrateValue({ ...word, logs }, version, WORD_MIGRATIONS);
  return { word: savedWordSchema.parse(migratedWord), wordKey, logPageKeys };
}

/** A word that cannot be read, migrated or validated is reported in `damagedKeys`. */
export async function readRecords(
  storage: KeyValueStorage,
  wordKeys: string[],
): Promise<{ records: WordRecord[]; damagedKeys: string[] }> {
  const records: WordRecord[] = [];
  const damagedKeys: string[] = [];
  for (const batchKeys of splitIntoBatches(wordKeys)) {
    // One unreadable value rejects the whole multiGet. readRecord then reads each key separately.
    const valuesByKey = new Map(await storage.multiGet(batchKeys).catch(() => []));
    for (const wordKey of batchKeys) {
      try {
        records.push(await readRecord(storage, wordKey, valuesByKey.get(wordKey)));
      } catch {
        damagedKeys.push(wordKey);
      }
    }
  }
  return { records, damagedKeys };
}
