import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { returnToForeground } from '@/testing/device';

import { deviceConnectivity } from './connectivity';

/** Reports each of `connectionStates` for `durationMs`, and returns what the listener received. */
function reportStates(connectionStates: boolean[], durationMs: number) {
  const onlineStates: boolean[] = [];
  deviceConnectivity.subscribe((isOnline) => onlineStates.push(isOnline));
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const isConnected of connectionStates) {
    handleState({ isConnected } as NetInfoState);
    jest.advanceTimersByTime(durationMs);
  }
  return onlineStates;
}

test('a launch without a connection is offline at once', () => {
  expect(reportStates([false], 0)).toEqual([false]);
});

test('a one-second handover between networks stays online', () => {
  expect(reportStates([true, false, true], 1000)).toEqual([true, true]);
});

test('a two-second disconnection is offline', () => {
  expect(reportStates([true, false], 2000)).toEqual([true, false]);
});

test('the connection is read again on return to the foreground', async () => {
  deviceConnectivity.subscribe(() => {});

  await returnToForeground();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('no third-party URL is polled for reachability', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun!()).toBe(false);
});
