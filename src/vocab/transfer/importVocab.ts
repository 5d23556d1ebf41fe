import { formatCount } from '@/components/formatCount';
import type { Files } from '@/device/files';
import type { AppThunk } from '@/store/createAppStore';

import { wordsImported } from '../actions';
import { type MergeSummary, mergeWords } from '../mergeWords';
import { VOCAB_UNAVAILABLE_MESSAGE } from '../messages';
import { selectWords } from '../selectors';
import { parseVocabFile, type VocabFile, VocabFileError } from './vocabFile';
import { waitForVocabLoad } from '../storage/loadVocab';

const MAX_FILE_SIZE_MB = 100;
const BYTES_PER_MB = 1_000_000;

async function pickVocabFile(files: Files): Promise<VocabFile | null> {
  const file = await files.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new VocabFileError(`This file is larger than the limit of ${MAX_FILE_SIZE_MB} MB.`);
  }
  return parseVocabFile(await file.readText());
}

function describeImport(summary: MergeSummary): string {
  const { addedCount, updatedCount, unchangedCount, skippedNoteCount } = summary;
  const sentences = [
    addedCount > 0 && `Added ${formatCount(addedCount, 'word')}.`,
    updatedCount > 0 && `Updated ${formatCount(updatedCount, 'word')}.`,
    unchangedCount > 0 && `${formatCount(unchangedCount, 'word')} already up to date.`,
    skippedNoteCount > 0 &&
      `Left out ${formatCount(skippedNoteCount, 'note')} too long to add to your own.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'This file has no words.';
}

/** Merges a file that the learner picks. Resolves to a report, or to null if none is picked. */
export function importVocab(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { files }) => {
    const isReady = await dispatch(waitForVocabLoad());
    if (!isReady) return VOCAB_UNAVAILABLE_MESSAGE;

    let vocabFile: VocabFile | null;
    try {
      vocabFile = await pickVocabFile(files);
    } catch (error) {
      const cause = error instanceof VocabFileError ? error.message : 'This file couldn’t be read.';
      return `Nothing was imported. ${cause}`;
    }
    if (!vocabFile) return null;

    const { words, summary } = mergeWords(selectWords(getState()), vocabFile.words);
    dispatch(wordsImported(words));
    return describeImport(summary);
  };
}
