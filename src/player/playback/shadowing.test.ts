import fc from 'fast-check';

import { buildLines, loadTestVideo, PLAYER_STATE_CODES } from '@/testing/playbackHarness';

const practiceMode = 'shadowing';

/** Returns half a second into the first line's four-second turn. */
function playUntilFirstTurn() {
  const testVideo = loadTestVideo({ practiceMode });
  jest.advanceTimersByTime(5000);
  return testVideo;
}

test('the video pauses for the learner’s turn, with the line still active', () => {
  const { controller, player } = playUntilFirstTurn();

  expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
  expect(controller.getSnapshot()).toMatchObject({
    activeLineIndex: 0,
    shadowingPhase: 'speaking',
  });
});

test.each([
  [800, 1, 2000],
  [3000, 1, 4000],
  [3000, 0.5, 7000],
  [50_000, 1, 30_000],
] as const)('a line of %i ms at %d× gets a turn of %i ms', (endMs, playbackRate, expectedMs) => {
  const lines = buildLines([0, endMs]);
  const { recordChanges } = loadTestVideo({ practiceMode, playbackRate, lines, durationSec: 60 });
  const turns = recordChanges('shadowingTurn');

  jest.advanceTimersByTime(60_000);

  expect(turns[0]?.durationMs).toBe(expectedMs);
});

test('every line gets its repeats in order, whatever the timing and the rate', () => {
  const timingArbitrary = fc.record({
    gapMs: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 3000 })),
    durationMs: fc.integer({ min: 100, max: 4000 }),
  });
  const property = fc.property(
    fc.array(timingArbitrary, { minLength: 1, maxLength: 5 }),
    fc.constantFrom(1, 2, 3),
    fc.constantFrom(1, 0.75, 0.5),
    fc.constantFrom(0, 100, 255, 270, 2000),
    (timings, shadowingRepeatCount, playbackRate, outroMs) => {
      jest.clearAllTimers();
      let endMs = 0;
      const lines = timings.flatMap(({ gapMs, durationMs }) => {
        endMs += gapMs + durationMs;
        return buildLines([endMs - durationMs, endMs]);
      });
      const durationSec = (endMs + outroMs) / 1000;
      const options = { practiceMode, playbackRate, shadowingRepeatCount } as const;
      const { controller } = loadTestVideo({ ...options, lines, durationSec });
      const lineIndexByTurn = new Map();
      controller.subscribe(() => {
        const { shadowingTurn, activeLineIndex } = controller.getSnapshot();
        if (shadowingTurn) lineIndexByTurn.set(shadowingTurn, activeLineIndex);
      });

      jest.advanceTimersByTime(360_000);

      const expectedIndexes = lines.flatMap((_, index) => Array(shadowingRepeatCount).fill(index));
      expect([...lineIndexByTurn.values()]).toEqual(expectedIndexes);
      expect(controller.getSnapshot().hasEnded).toBe(true);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('with Loop, the same line is shadowed until Loop is switched off', () => {
  const { controller } = playUntilFirstTurn();

  controller.toggleLoop();
  jest.advanceTimersByTime(60_000);

  expect(controller.getSnapshot()).toMatchObject({ currentLineIndex: 0, isPlaying: true });
});

test('Pause during the turn stops the countdown', () => {
  const { controller, getSeekTimesSec } = playUntilFirstTurn();

  controller.pausePlayback();
  jest.advanceTimersByTime(60_000);

  expect(getSeekTimesSec()).toEqual([]);
});

test('resuming an interrupted turn plays the line again as the same repeat', () => {
  const { controller } = playUntilFirstTurn();
  controller.suspendPlayback();
  jest.advanceTimersByTime(10_000);

  controller.resumePlayback();
  jest.advanceTimersByTime(1000);

  expect(controller.getSnapshot()).toMatchObject({
    activeLineIndex: 0,
    repeatNumber: 1,
    shadowingPhase: 'listening',
  });
});

test('Next during the turn starts the next line’s first repeat', () => {
  const { controller } = playUntilFirstTurn();
  jest.advanceTimersByTime(2000);

  controller.seekToNextLine();
  jest.advanceTimersByTime(2500);

  expect(controller.getSnapshot()).toMatchObject({
    activeLineIndex: 1,
    repeatNumber: 1,
    shadowingPhase: 'listening',
  });
});

test('a tap inside the player ends the turn early', () => {
  const { controller, player } = playUntilFirstTurn();

  player.tapVideo();
  jest.advanceTimersByTime(500);

  expect(controller.getSnapshot()).toMatchObject({ activeLineIndex: 0, repeatNumber: 2 });
});

test('switching shadowing on starts from the beginning of the current line', () => {
  const { changeOptions, getSeekTimesSec } = loadTestVideo();
  jest.advanceTimersByTime(7000);

  changeOptions({ practiceMode });
  jest.advanceTimersByTime(100);

  expect(getSeekTimesSec()).toEqual([5]);
});

test('switching shadowing off during the turn continues the video', () => {
  const { controller, changeOptions } = playUntilFirstTurn();

  changeOptions({ practiceMode: 'continuous' });
  jest.advanceTimersByTime(1500);

  expect(controller.getSnapshot()).toMatchObject({ activeLineIndex: 1, shadowingPhase: null });
});
