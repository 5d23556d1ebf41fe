import { loadTestVideo, PLAYER_STATE_CODES } from '@/testing/playbackHarness';

test('each line is active in turn, and none is active in a gap', () => {
  const { recordChanges } = loadTestVideo();
  const activeIndexes = recordChanges('activeLineIndex');

  jest.advanceTimersByTime(23_000);

  expect(activeIndexes).toEqual([0, null, 1, null, 2, null, 3, null, 4, null]);
});

test('time updates within a line notify no subscriber', () => {
  const { controller } = loadTestVideo();
  jest.advanceTimersByTime(1500);
  const listener = jest.fn();
  controller.subscribe(listener);

  jest.advanceTimersByTime(2500);

  expect(listener).not.toHaveBeenCalled();
});

test('playback starts at startMs', () => {
  const { player } = loadTestVideo({ startMs: 10_000 });

  jest.advanceTimersByTime(1200);

  expect(player.getCurrentTime()).toBeCloseTo(11, 1);
});

test('a startMs after the transcript starts at the last line', () => {
  const { controller } = loadTestVideo({ startMs: 999_000 });

  expect(controller.getSnapshot().activeLineIndex).toBe(4);
});

test('Play continues from where Pause stopped, without a seek', () => {
  const { controller, player, getSeekTimesSec } = loadTestVideo();
  jest.advanceTimersByTime(2200);
  controller.pausePlayback();
  jest.advanceTimersByTime(5000);

  controller.startPlayback();
  jest.advanceTimersByTime(1000);

  expect(player.getCurrentTime()).toBeCloseTo(3, 1);
  expect(getSeekTimesSec()).toEqual([]);
});

test('seeking to a line plays it, also from a pause', () => {
  const { controller, player } = loadTestVideo();
  jest.advanceTimersByTime(1000);
  controller.pausePlayback();

  controller.seekToLine(2);
  jest.advanceTimersByTime(1250);

  expect(player.getCurrentTime()).toBeCloseTo(10, 1);
});

test.each([
  ['replayLine', 'in line 2', 10_000, [9]],
  ['replayLine', 'in the gap after line 2', 12_000, [9]],
  ['seekToPreviousLine', 'in line 2', 10_000, [5]],
  ['seekToPreviousLine', 'in the first line', 2000, [1]],
  ['seekToNextLine', 'in line 2', 10_000, [13]],
  ['seekToNextLine', 'before the first line', 0, [1]],
  ['seekToNextLine', 'in the last line', 17_000, []],
] as const)('%s %s (%i ms) seeks to %j s', (action, _description, startMs, expectedTimesSec) => {
  const { controller, getSeekTimesSec } = loadTestVideo({ startMs });
  jest.advanceTimersByTime(500);

  controller[action]();
  jest.advanceTimersByTime(500);

  expect(getSeekTimesSec()).toEqual(expectedTimesSec);
});

test('quick presses of Next each move one line', () => {
  const { controller } = loadTestVideo({ startMs: 2000 });
  jest.advanceTimersByTime(500);

  for (let pressCount = 0; pressCount < 3; pressCount++) {
    controller.seekToNextLine();
    jest.advanceTimersByTime(20);
  }

  expect(controller.getSnapshot().activeLineIndex).toBe(3);
});

test('the end of the video ends the lesson', () => {
  const { controller } = loadTestVideo();

  jest.advanceTimersByTime(23_000);

  expect(controller.getSnapshot()).toMatchObject({ hasEnded: true, isPlaying: false });
});

test('Play after the end starts again from the first line', () => {
  const { controller } = loadTestVideo();
  jest.advanceTimersByTime(23_000);

  controller.startPlayback();
  jest.advanceTimersByTime(1000);

  expect(controller.getSnapshot()).toMatchObject({
    activeLineIndex: 0,
    hasEnded: false,
    isPlaying: true,
  });
});

describe('suspension', () => {
  test('pauses the video', () => {
    const { controller, player } = loadTestVideo();
    jest.advanceTimersByTime(1000);

    controller.suspendPlayback();
    jest.advanceTimersByTime(100);

    expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
  });

  test('resumes a video that was playing, also after a second suspension', () => {
    const { controller, player } = loadTestVideo();
    jest.advanceTimersByTime(1000);
    controller.suspendPlayback();
    jest.advanceTimersByTime(100);
    controller.suspendPlayback();

    controller.resumePlayback();
    jest.advanceTimersByTime(500);

    expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.playing);
  });

  test('does not restart a video that was played to its end meanwhile', () => {
    const { controller, player } = loadTestVideo();
    jest.advanceTimersByTime(1000);
    controller.suspendPlayback();
    controller.startPlayback();
    jest.advanceTimersByTime(25_000);

    controller.resumePlayback();
    jest.advanceTimersByTime(500);

    expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.ended);
  });

  test('does not resume a video that was paused', () => {
    const { controller, player } = loadTestVideo();
    jest.advanceTimersByTime(1000);
    controller.pausePlayback();
    controller.suspendPlayback();

    controller.resumePlayback();
    jest.advanceTimersByTime(500);

    expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
  });
});

describe('while the lesson is not visible', () => {
  function loadHiddenVideo() {
    const testVideo = loadTestVideo();
    jest.advanceTimersByTime(2000);
    testVideo.controller.dispatch({ type: 'visibilityChanged', isVisible: false });
    jest.advanceTimersByTime(100);
    return testVideo;
  }

  test('no seek is sent, since a seek can start the player', () => {
    const { controller, getSeekTimesSec } = loadHiddenVideo();

    controller.replayLine();
    jest.advanceTimersByTime(500);

    expect(getSeekTimesSec()).toEqual([]);
  });

  test('a player that starts by itself is paused again', () => {
    const { player } = loadHiddenVideo();

    player.tapVideo();
    jest.advanceTimersByTime(100);

    expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
  });
});
