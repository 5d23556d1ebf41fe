import { buildLines, loadTestVideo } from '@/testing/playbackHarness';

// A three-second line and the buffering after its seek.
const PASS_MS = 3250;

test('Loop seeks once per pass', () => {
  const { controller, getSeekTimesSec } = loadTestVideo({ startMs: 6000 });

  controller.toggleLoop();
  jest.advanceTimersByTime(4 * PASS_MS);

  expect(getSeekTimesSec()).toEqual([5, 5, 5, 5]);
});

test('the highlight stays on a looped line that the next line follows without a gap', () => {
  const { controller, recordChanges } = loadTestVideo({
    lines: buildLines([0, 2000], [2000, 4000]),
  });
  const activeIndexes = recordChanges('activeLineIndex');

  controller.toggleLoop();
  jest.advanceTimersByTime(10_000);

  expect(activeIndexes).toEqual([]);
});

test('Loop holds a line that is shorter than the report interval', () => {
  const { controller, player } = loadTestVideo({ lines: buildLines([0, 200], [200, 9000]) });

  controller.toggleLoop();
  jest.advanceTimersByTime(5000);

  expect(player.getExactTimeMs()).toBeLessThan(250);
});

test('Loop follows the line that the learner moves to', () => {
  const { controller, getSeekTimesSec } = loadTestVideo({ startMs: 2000 });
  controller.toggleLoop();
  jest.advanceTimersByTime(500);

  controller.seekToNextLine();
  jest.advanceTimersByTime(PASS_MS + 500);

  expect(getSeekTimesSec()).toEqual([5, 5]);
});

test('Loop follows a seek in the player’s own controls', () => {
  const { controller, player, getSeekTimesSec } = loadTestVideo({ startMs: 2000 });
  controller.toggleLoop();
  jest.advanceTimersByTime(500);

  player.seekTo(10);
  jest.advanceTimersByTime(PASS_MS);

  expect(getSeekTimesSec()).toEqual([10, 9]);
});

test('Loop in a gap repeats the line just played', () => {
  const { controller, getSeekTimesSec } = loadTestVideo();
  jest.advanceTimersByTime(8700);

  controller.toggleLoop();
  jest.advanceTimersByTime(500);

  expect(getSeekTimesSec()).toEqual([5]);
});

test('Loop while paused in a gap repeats the line just played on Play', () => {
  const { controller, getSeekTimesSec } = loadTestVideo();
  jest.advanceTimersByTime(8700);
  controller.pausePlayback();
  controller.toggleLoop();

  controller.startPlayback();
  jest.advanceTimersByTime(500);

  expect(getSeekTimesSec()).toEqual([5]);
});

test.each([
  ['after', 22],
  ['with', 20],
  ['just after', 20.012],
  ['before', 19.9],
])('Loop repeats the last line of a video that ends %s it', (_description, durationSec) => {
  const { controller, getSeekTimesSec, recordChanges } = loadTestVideo({ durationSec });
  const endedChanges = recordChanges('hasEnded');
  jest.advanceTimersByTime(18_000);

  controller.toggleLoop();
  jest.advanceTimersByTime(3 * PASS_MS);

  expect(getSeekTimesSec()).toEqual([17, 17, 17]);
  expect(endedChanges).toEqual([]);
});

test('playback moves on after Loop is switched off', () => {
  const { controller } = loadTestVideo({ startMs: 5000 });
  controller.toggleLoop();
  jest.advanceTimersByTime(PASS_MS + 2000);

  controller.toggleLoop();
  jest.advanceTimersByTime(4000);

  expect(controller.getSnapshot().activeLineIndex).toBe(2);
});
