import { buildLines, loadTestVideo } from '@/testing/playbackHarness';

const practiceMode = 'pauseAfterLine';
const CONTIGUOUS_LINES = buildLines([0, 2000], [2000, 4000], [4000, 6000]);

test.each([
  ['with gaps', buildLines([0, 2000], [3000, 5000], [5100, 7000])],
  ['without gaps', CONTIGUOUS_LINES],
])('playback pauses exactly once after each line %s', (_description, lines) => {
  const { controller } = loadTestVideo({ practiceMode, lines, durationSec: 8 });
  const pausedLineIndexes = [];

  for (let playCount = 0; playCount < 4; playCount++) {
    controller.startPlayback();
    jest.advanceTimersByTime(10_000);
    const { activeLineIndex, hasEnded } = controller.getSnapshot();
    pausedLineIndexes.push(hasEnded ? 'ended' : activeLineIndex);
  }

  expect(pausedLineIndexes).toEqual([0, 1, 2, 'ended']);
});

test('the pause leaves a quarter of a second for the last syllable', () => {
  const { player } = loadTestVideo({ practiceMode });

  jest.advanceTimersByTime(10_000);

  expect(player.getCurrentTime()).toBeCloseTo(4.25, 1);
});

test('the line stays highlighted up to and during its pause', () => {
  const { recordChanges } = loadTestVideo({ practiceMode });
  const activeIndexes = recordChanges('activeLineIndex');

  jest.advanceTimersByTime(10_000);

  expect(activeIndexes).toEqual([0]);
});

test('a line that follows without a gap is played from its very start', () => {
  const { controller, getSeekTimesSec } = loadTestVideo({ practiceMode, lines: CONTIGUOUS_LINES });
  jest.advanceTimersByTime(5000);

  controller.startPlayback();
  jest.advanceTimersByTime(100);

  expect(getSeekTimesSec()).toEqual([2]);
});

test('a replayed line pauses again', () => {
  const { controller } = loadTestVideo({ practiceMode });
  jest.advanceTimersByTime(10_000);

  controller.replayLine();
  jest.advanceTimersByTime(10_000);

  expect(controller.getSnapshot()).toMatchObject({ activeLineIndex: 0, isPlaying: false });
});

test('a tap inside the player continues to the next line’s pause', () => {
  const { controller, player } = loadTestVideo({ practiceMode });
  jest.advanceTimersByTime(10_000);

  player.tapVideo();
  jest.advanceTimersByTime(10_000);

  expect(controller.getSnapshot()).toMatchObject({ activeLineIndex: 1, isPlaying: false });
});

test('with Loop, Play repeats the line and pauses again', () => {
  const { controller, getSeekTimesSec } = loadTestVideo({ practiceMode });
  controller.toggleLoop();
  jest.advanceTimersByTime(10_000);

  controller.startPlayback();
  jest.advanceTimersByTime(10_000);

  expect(getSeekTimesSec()).toEqual([1]);
});
