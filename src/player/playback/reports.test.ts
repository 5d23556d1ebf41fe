import { buildLines, createTestController, loadTestVideo } from '@/testing/playbackHarness';

import type { PlayerState } from './types';

/** A controller whose engine only records commands, so that a test supplies every report. */
function attachScriptedVideo(setup?: Parameters<typeof createTestController>[0]) {
  const testController = createTestController(setup);
  const { controller } = testController;
  const runCommand = jest.fn();
  controller.attachEngine({ kind: 'video', runCommand }, { shouldAutoplay: true });
  runCommand.mockClear();

  function reportTimes(timesMs: number[], playerState: PlayerState = 'playing') {
    for (const timeMs of timesMs) {
      jest.advanceTimersByTime(250);
      controller.dispatch({ type: 'playerReported', report: { playerState, timeMs, rate: 1 } });
    }
  }
  const countCommands = (type: string) =>
    runCommand.mock.calls.filter(([command]) => command.type === type).length;
  return { ...testController, reportTimes, countCommands };
}

test('the stale time after a seek does not move the highlight back', () => {
  const { controller, recordChanges } = loadTestVideo();
  jest.advanceTimersByTime(10_000);
  const activeIndexes = recordChanges('activeLineIndex');

  controller.seekToLine(0);
  jest.advanceTimersByTime(2000);

  expect(activeIndexes).toEqual([0]);
});

test('a seek that lands on a keyframe in the previous line highlights only its target', () => {
  const lines = buildLines([0, 2000], [30_000, 31_900], [31_900, 35_000]);
  const { controller, recordChanges } = loadTestVideo({ lines, durationSec: 40 });
  jest.advanceTimersByTime(1000);
  const activeIndexes = recordChanges('activeLineIndex');

  controller.seekToLine(2);
  jest.advanceTimersByTime(4000);

  expect(activeIndexes).toEqual([2]);
});

test('a small backward step across a boundary does not move the highlight back', () => {
  const lines = buildLines([0, 1000], [1000, 2000]);
  const { recordChanges, reportTimes } = attachScriptedVideo({ lines });
  const activeIndexes = recordChanges('activeLineIndex');

  reportTimes([0, 1002, 994, 1017]);

  expect(activeIndexes).toEqual([1]);
});

test('Loop seeks once although stale times keep arriving for a second', () => {
  const { controller, reportTimes, countCommands } = attachScriptedVideo({ startMs: 3500 });
  controller.toggleLoop();

  reportTimes([3500, 4005, 4010, 4010, 4010, 4010, 1000, 1250]);

  expect(countCommands('playFrom')).toBe(1);
});

test('a time that an ad freezes finishes no line', () => {
  const { reportTimes, countCommands } = attachScriptedVideo({
    startMs: 3900,
    practiceMode: 'pauseAfterLine',
  });

  reportTimes(Array(40).fill(3900));

  expect(countCommands('pause')).toBe(0);
});

test('a time that an ad makes jump past the line and back causes no loop seek', () => {
  const { controller, reportTimes, countCommands } = attachScriptedVideo({ startMs: 6000 });
  controller.toggleLoop();

  reportTimes([6000, 6250, 15_000, 15_250, 0, 250, 6250]);

  expect(countCommands('playFrom')).toBe(0);
  expect(controller.getSnapshot().activeLineIndex).toBe(1);
});

test('the highlight follows the player again if a seek never takes effect', () => {
  const { controller, reportTimes } = attachScriptedVideo({ startMs: 1000 });
  reportTimes([1000]);

  controller.seekToLine(4);
  reportTimes([1250, 1500, 1750, 2000, 2250, 2500]);

  expect(controller.getSnapshot().activeLineIndex).toBe(0);
});

test('the time 0 of a player that has not started does not lose the start position', () => {
  const { controller, reportTimes } = attachScriptedVideo({ startMs: 13_000 });

  reportTimes(Array(10).fill(0), 'buffering');

  expect(controller.getSnapshot().activeLineIndex).toBe(3);
});

test('a video that is still buffering for its first play does not count as playing', () => {
  const { controller, reportTimes } = attachScriptedVideo();

  reportTimes([0], 'buffering');

  expect(controller.getSnapshot().isPlaying).toBe(false);
});

test('a pause that the player drops while buffering is sent again', () => {
  const { controller, reportTimes, countCommands } = attachScriptedVideo();
  reportTimes([0], 'buffering');
  controller.pausePlayback();

  reportTimes([0], 'playing');

  expect(countCommands('pause')).toBe(2);
});

test('buffering after a seek does not change Pause back to Play', () => {
  const { controller, recordChanges } = loadTestVideo();
  jest.advanceTimersByTime(2000);
  const playingChanges = recordChanges('isPlaying');

  controller.replayLine();
  jest.advanceTimersByTime(1000);

  expect(playingChanges).toEqual([]);
});

test('a tap inside the player pauses playback', () => {
  const { controller, player } = loadTestVideo();
  jest.advanceTimersByTime(2000);

  player.tapVideo();
  jest.advanceTimersByTime(10);

  expect(controller.getSnapshot().isPlaying).toBe(false);
});

test('the highlight follows the player’s own seek bar while paused', () => {
  const { controller, player } = loadTestVideo();
  jest.advanceTimersByTime(2000);
  player.tapVideo();

  player.seekTo(10);
  jest.advanceTimersByTime(500);

  expect(controller.getSnapshot().activeLineIndex).toBe(2);
});
