import { advanceTime } from '@/testing/device';
import { buildLesson, buildTranscript } from '@/testing/factories';
import { advanceSeconds, pressWord, renderLesson } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';
import * as rowModule from '@/transcript/lines/TranscriptRow';
import * as wordModule from '@/transcript/lines/Word';

const renderRow = jest.spyOn(rowModule, 'TranscriptRow');
const renderWord = jest.spyOn(wordModule, 'Word');

function getRenderedLineIndexes() {
  return renderRow.mock.calls.map(([props]) => props.line.index);
}

function getRenderedWords() {
  return renderWord.mock.calls.map(([props]) => props.text);
}

function clearRenders() {
  renderRow.mockClear();
  renderWord.mockClear();
}

// Playback is in the first second of line 1.
beforeEach(async () => {
  clearRenders();
  const lesson = buildLesson({ durationSec: 5600 });
  await renderLesson({ lessons: [lesson], transcripts: [buildTranscript(lesson, 1400)] });
  await advanceSeconds(2);
});

test('of 1,400 lines, only those near the viewport are rendered', () => {
  expect(Math.max(...getRenderedLineIndexes())).toBeLessThan(20);
});

test('a time update within a line renders no row', async () => {
  clearRenders();

  await advanceSeconds(2);

  expect(getRenderedLineIndexes()).toEqual([]);
});

test('a line change renders two rows and none of their words', async () => {
  clearRenders();

  await advanceSeconds(4);

  expect(getRenderedLineIndexes()).toEqual([0, 1]);
  expect(getRenderedWords()).toEqual([]);
});

test('selecting a word renders only that word', async () => {
  clearRenders();

  await pressControl('Select');
  await pressWord(2, 'กาแฟ');

  expect(getRenderedLineIndexes()).toEqual([]);
  expect(getRenderedWords()).toEqual(['กาแฟ']);
});

test('saving a word renders only its occurrences', async () => {
  clearRenders();

  await pressWord(2, 'กาแฟ');
  await pressControl('Save');
  await advanceTime(100);

  expect(getRenderedLineIndexes()).toEqual([]);
  expect(new Set(getRenderedWords())).toEqual(new Set(['กาแฟ']));
});
