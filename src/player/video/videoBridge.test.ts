import { loadTestVideo } from '@/testing/playbackHarness';

const VALID_REPORT = { type: 'report', pageId: 'test-page', timeMs: 14_000, stateCode: 1, rate: 1 };

function getActiveLineAfterMessage(messageText: string) {
  const { bridge, controller } = loadTestVideo();
  jest.advanceTimersByTime(2000);
  bridge.handleMessage(messageText);
  return controller.getSnapshot().activeLineIndex;
}

test('a valid report moves the highlight', () => {
  expect(getActiveLineAfterMessage(JSON.stringify(VALID_REPORT))).toBe(3);
});

test.each([
  ['text that is not JSON', '<html>'],
  ['null', 'null'],
  ['an unknown type', JSON.stringify({ ...VALID_REPORT, type: 'infoDelivery' })],
  ['a time that is a string', JSON.stringify({ ...VALID_REPORT, timeMs: '14000' })],
  ['a negative time', JSON.stringify({ ...VALID_REPORT, timeMs: -1 })],
  ['a report from another frame', JSON.stringify({ ...VALID_REPORT, pageId: 'other' })],
])('%s is ignored', (_description, messageText) => {
  expect(getActiveLineAfterMessage(messageText)).toBe(0);
});

test.each([
  [2, 'unavailable'],
  [5, 'loadFailed'],
  [100, 'unavailable'],
  [101, 'unavailable'],
  [150, 'unavailable'],
  [152, 'unavailable'],
  [153, 'unavailable'],
])('player error %i is the failure "%s"', (errorCode, expectedFailure) => {
  const { player, onFailure } = loadTestVideo();

  player.emitEvent('onError', errorCode);
  jest.advanceTimersByTime(10);

  expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
});
