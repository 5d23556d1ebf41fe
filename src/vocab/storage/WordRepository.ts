import type { KeyValueStorage, StorageEntry } from '@/store/keyValueStorage';

import { splitIntoBatches } from '../batches';
import { mergeWord } from '../mergeWords';
import type { SavedWord } from '../savedWord';
import type { WordsByLemmaId } from '../vocabSlice';
import { TaskQueue } from './TaskQueue';
import { createWordKey, readRecords, serialiseWord, WORD_KEY_PREFIX } from './wordRecords';

/** Present from when the learner deletes the last word until another word is written. */
const EMPTIED_KEY = 'vocab:emptied';
/** Present while the words of a snapshot are being written. */
const RESTORING_KEY = 'vocab:restoring';
/** Followed by the key of a damaged word that the learner chose to continue without. */
const SKIPPED_KEY_PREFIX = 'vocab:skipped:';

export interface StoredVocab {
  words: SavedWord[];
  damagedKeys: string[];
  /** The `damagedKeys` that the learner has not yet chosen to continue without. */
  newDamagedKeys: string[];
  /** Storage is empty although the learner did not empty it, or a restore was interrupted. */
  mayHaveLostWords: boolean;
}

interface StoredLemma {
  wordKey: string;
  /** Every key that may hold a value of this lemma, also after a failed write. */
  keys: Set<string>;
  /** What storage holds, or null while a write is unconfirmed. */
  word: SavedWord | null;
}

/** Stores each word under its own key. It changes only the keys that it has read or created. */
export class WordRepository {
  private readonly queue = new TaskQueue();
  private readonly storedLemmas = new Map<string, StoredLemma>();
  private hasEmptiedKey = false;
  private isRestoring = false;

  constructor(private readonly storage: KeyValueStorage) {}

  readWords(): Promise<StoredVocab> {
    return this.queue.runTask(async () => {
      this.storedLemmas.clear();
      const keys = new Set(await this.storage.getAllKeys());
      const wordKeys = [...keys].filter((key) => key.startsWith(WORD_KEY_PREFIX));
      const { records, damagedKeys } = await readRecords(this.storage, wordKeys);

      for (const { word, wordKey, logPageKeys } of records) {
        const lemma = this.storedLemmas.get(word.lemmaId) ?? this.addLemma(word.lemmaId, wordKey);
        // A lemma has two records if it was saved again while its first record was unreadable.
        lemma.word = lemma.word ? mergeWord(lemma.word, word) : word;
        for (const key of [wordKey, ...logPageKeys]) lemma.keys.add(key);
      }
      this.hasEmptiedKey = keys.has(EMPTIED_KEY);
      this.isRestoring = keys.has(RESTORING_KEY);

      return {
        words: [...this.storedLemmas.values()].flatMap((lemma) => lemma.word ?? []),
        damagedKeys,
        newDamagedKeys: damagedKeys.filter((key) => !keys.has(SKIPPED_KEY_PREFIX + key)),
        mayHaveLostWords: this.isRestoring || (wordKeys.length === 0 && !this.hasEmptiedKey),
      };
    });
  }

  /** Makes storage match `words`. A word that is the same object as last time is not written. */
  writeWords(words: WordsByLemmaId): Promise<void> {
    return this.queue.runTask(async () => {
      // Removals come first, because they free space on a full disk.
      await this.removeDeletedWords(words);
      if (this.isRestoring) await this.storage.setItem(RESTORING_KEY, 'true');

      const changedWords = [...words.values()].filter(
        (word) => this.storedLemmas.get(word.lemmaId)?.word !== word,
      );
      for (const batch of splitIntoBatches(changedWords)) await this.writeBatch(batch);

      if (this.isRestoring) {
        await this.storage.removeItem(RESTORING_KEY);
        this.isRestoring = false;
      }
      if (this.hasEmptiedKey && words.size > 0) {
        await this.storage.removeItem(EMPTIED_KEY);
        this.hasEmptiedKey = false;
      }
    });
  }

  /** Marks the next `writeWords` as a restore, so that a later read detects an interruption. */
  beginRestore(): void {
    this.isRestoring = true;
  }

  skipDamagedKeys(damagedKeys: string[]): Promise<void> {
    return this.queue.runTask(async () => {
      // Until the restore is written, the damaged keys must keep causing the offer of the snapshot.
      if (this.isRestoring) throw new Error('skipDamagedKeys requires a completed restore');
      for (const keys of splitIntoBatches(damagedKeys)) {
        await this.storage.multiSet(keys.map((key) => [SKIPPED_KEY_PREFIX + key, 'true']));
      }
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private addLemma(lemmaId: string, wordKey: string): StoredLemma {
    const lemma = { wordKey, keys: new Set([wordKey]), word: null };
    this.storedLemmas.set(lemmaId, lemma);
    return lemma;
  }

  private async removeDeletedWords(words: WordsByLemmaId): Promise<void> {
    const deletedLemmas = [...this.storedLemmas].filter(([lemmaId]) => !words.has(lemmaId));
    if (deletedLemmas.length === 0) return;

    if (words.size === 0) {
      this.hasEmptiedKey = true;
      await this.storage.setItem(EMPTIED_KEY, 'true');
    }
    await this.storage.multiRemove(deletedLemmas.flatMap(([, lemma]) => [...lemma.keys]));
    for (const [lemmaId] of deletedLemmas) this.storedLemmas.delete(lemmaId);
  }

  private async writeBatch(words: SavedWord[]): Promise<void> {
    const writes = words.map((word) => {
      const lemma =
        this.storedLemmas.get(word.lemmaId) ?? this.addLemma(word.lemmaId, createWordKey());
      return { word, lemma, entries: serialiseWord(word, lemma.wordKey) };
    });
    for (const { lemma, entries } of writes) {
      lemma.word = null;
      for (const [key] of entries) lemma.keys.add(key);
    }

    await this.storage.multiSet(writes.flatMap(({ entries }) => entries));

    for (const { word, lemma, entries } of writes) {
      await this.removeStaleKeys(lemma, entries);
      lemma.word = word;
    }
  }

  private async removeStaleKeys(lemma: StoredLemma, entries: StorageEntry[]): Promise<void> {
    const currentKeys = new Set([lemma.wordKey, ...entries.map(([key]) => key)]);
    const staleKeys = [...lemma.keys].filter((key) => !currentKeys.has(key));
    if (staleKeys.length > 0) await this.storage.multiRemove(staleKeys);
    lemma.keys = currentKeys;
  }
}
