import { TEST_NOW } from '@/testing/factories';
import { joinChunks } from '@/testing/memoryFiles';
import { buildSavedWord } from '@/testing/wordFactories';

import { parseVocabFile, serialiseVocabFile } from './vocabFile';

test('a file of several batches is read back with every word', async () => {
  jest.useRealTimers();
  const words = Array.from({ length: 401 }, () => buildSavedWord());

  const vocabFile = await parseVocabFile(joinChunks(serialiseVocabFile(words, TEST_NOW)));

  expect(vocabFile.words).toEqual(words);
});
