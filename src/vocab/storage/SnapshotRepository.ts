import { format } from 'date-fns/format';

import type { Files } from '@/device/files';

import { mergeWords } from '../mergeWords';
import type { SavedWord } from '../savedWord';
import { TaskQueue } from './TaskQueue';
import { parseVocabFile, serialiseVocabFile, type VocabFile } from '../transfer/vocabFile';

const SNAPSHOT_DIRECTORY = 'snapshots';

/** Keeps one export file on the device, which survives the loss of the AsyncStorage database. */
export class SnapshotRepository {
  private readonly queue = new TaskQueue();

  constructor(private readonly files: Files) {}

  /** Resolves to null if there is no valid snapshot. */
  async readSnapshot(): Promise<VocabFile | null> {
    for (const path of await this.listPathsNewestFirst()) {
      const text = await this.files.readText(path);
      const snapshot = await parseVocabFile(text ?? '').catch(() => null);
      if (snapshot) return snapshot;
    }
    return null;
  }

  /**
   * Replaces the snapshot, unless `words` is empty or the snapshot is from the day of `now`. If
   * `isComplete` is false, the words of the previous snapshot are carried over.
   */
  writeDailySnapshot(words: readonly SavedWord[], isComplete: boolean, now: Date): Promise<void> {
    return this.queue.runTask(async () => {
      if (words.length === 0) return;
      const path = `${SNAPSHOT_DIRECTORY}/${format(now, 'yyyy-MM-dd')}.json`;
      const previousPaths = await this.listPathsNewestFirst();
      if (previousPaths.includes(path)) return;

      const previousSnapshot = isComplete ? null : await this.readSnapshot();
      const allWords = mergeWords(words, previousSnapshot?.words ?? []).words;
      await this.files.writeText(path, serialiseVocabFile(allWords, now));
      for (const previousPath of previousPaths) await this.files.deleteFile(previousPath);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async listPathsNewestFirst(): Promise<string[]> {
    const names = await this.files.listDirectory(SNAPSHOT_DIRECTORY);
    return names
      .map((name) => `${SNAPSHOT_DIRECTORY}/${name}`)
      .sort()
      .reverse();
  }
}
