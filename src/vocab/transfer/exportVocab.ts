import { format } from 'date-fns/format';

import type { SharedTextFile } from '@/device/files';
import type { AppThunk } from '@/store/createAppStore';

import { VOCAB_UNAVAILABLE_MESSAGE } from '../messages';
import type { SavedWord } from '../savedWord';
import { selectWords } from '../selectors';
import { serialiseAnkiFile } from './ankiFile';
import { serialiseVocabFile } from './vocabFile';
import { waitForVocabLoad } from '../storage/loadVocab';

type ExportFormat = 'json' | 'anki';

function buildExportFile(
  exportFormat: ExportFormat,
  words: readonly SavedWord[],
  now: Date,
): SharedTextFile {
  const date = format(now, 'yyyy-MM-dd');
  if (exportFormat === 'anki') {
    const chunks = [serialiseAnkiFile(words)];
    return { name: `siang-anki-${date}.txt`, mimeType: 'text/plain', chunks };
  }
  const chunks = serialiseVocabFile(words, now);
  return { name: `siang-vocab-${date}.json`, mimeType: 'application/json', chunks };
}

/** Opens the share sheet and resolves to null, or resolves to the reason why it did not. */
export function exportVocab(exportFormat: ExportFormat): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { files }) => {
    const isReady = await dispatch(waitForVocabLoad());
    if (!isReady) return VOCAB_UNAVAILABLE_MESSAGE;
    const words = selectWords(getState());
    if (words.length === 0) return 'There are no saved words to export yet.';

    try {
      await files.shareFile(buildExportFile(exportFormat, words, new Date()));
      return null;
    } catch {
      return 'Couldn’t export your words. Check that this device has free space and try again.';
    }
  };
}
