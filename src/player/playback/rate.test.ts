import { loadTestVideo } from '@/testing/playbackHarness';

test('the remembered rate applies from the start', () => {
  const { player } = loadTestVideo({ playbackRate: 0.5 });

  jest.advanceTimersByTime(500);

  expect(player.getPlaybackRate()).toBe(0.5);
});

test('an unchanged rate, which raises no event, is not taken for a rejection', () => {
  const { onRateRejected } = loadTestVideo({ fault: 'rejected rate', playbackRate: 1 });

  jest.advanceTimersByTime(5000);

  expect(onRateRejected).not.toHaveBeenCalled();
});

test('quick changes of rate end on the last one without a rejection', () => {
  const { changeOptions, onRateRejected, player } = loadTestVideo();
  jest.advanceTimersByTime(1000);

  changeOptions({ playbackRate: 0.75 });
  changeOptions({ playbackRate: 0.5 });
  jest.advanceTimersByTime(5000);

  expect(player.getPlaybackRate()).toBe(0.5);
  expect(onRateRejected).not.toHaveBeenCalled();
});

test('an ignored rate is not rejected before the timeout', () => {
  const { changeOptions, onRateRejected } = loadTestVideo({ fault: 'rejected rate' });
  jest.advanceTimersByTime(1000);

  changeOptions({ playbackRate: 0.75 });
  jest.advanceTimersByTime(1400);

  expect(onRateRejected).not.toHaveBeenCalled();
});

test('an ignored rate is rejected once after the timeout, also while paused', () => {
  const { controller, changeOptions, onRateRejected } = loadTestVideo({ fault: 'rejected rate' });
  jest.advanceTimersByTime(1000);
  controller.pausePlayback();

  changeOptions({ playbackRate: 0.75 });
  jest.advanceTimersByTime(10_000);

  expect(onRateRejected).toHaveBeenCalledTimes(1);
});
