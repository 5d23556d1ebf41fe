import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';

import { settingsChanged } from '@/settings/settingsSlice';
import { createFakeStorage, type FakeStorage } from '@/testing/fakeStorage';
import { flushStorage, launchStore } from '@/testing/launchStore';
import { buildSliceEntry } from '@/testing/sliceEntries';

import type { Migration } from './migrations';
import { persistSlice } from './persistSlice';

const [SETTINGS_KEY, STORED_SETTINGS] = buildSliceEntry('settings', { dailyGoal: 50 });

async function launchCounterStore(storage: FakeStorage, migrations: Migration[]) {
  const reducer = persistSlice(storage, {
    key: 'counter',
    reducer: (state = { count: 0 }) => state,
    schema: z.object({ count: z.int() }),
    migrations,
  });
  const store = configureStore({ reducer, middleware: () => [] });
  persistStore(store);
  await flushStorage();
  return store;
}

test('a change survives a restart', async () => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  store.dispatch(settingsChanged({ dailyGoal: 35 }));
  await flushStorage();

  const restartedStore = await launchStore(storage);

  expect(restartedStore.getState().settings.dailyGoal).toBe(35);
});

test('a field that is not stored takes its initial value', async () => {
  const store = await launchStore(createFakeStorage([[SETTINGS_KEY, STORED_SETTINGS]]));

  expect(store.getState().settings).toMatchObject({ dailyGoal: 50, textScale: 1 });
});

test('a read of 6 s is waited for', async () => {
  const storage = createFakeStorage([[SETTINGS_KEY, STORED_SETTINGS]]);
  storage.faults.readDelayMs = 6000;
  const store = await launchStore(storage);

  await jest.advanceTimersByTimeAsync(7000);

  expect(store.getState().settings.dailyGoal).toBe(50);
});

test('nothing is written after a rejected read', async () => {
  const storage = createFakeStorage([[SETTINGS_KEY, STORED_SETTINGS]]);
  storage.faults.isReadRejected = true;
  const store = await launchStore(storage);

  store.dispatch(settingsChanged({ dailyGoal: 5 }));
  await flushStorage();

  expect(storage.writtenKeys).toEqual([]);
});

test.each([
  ['corrupt JSON', STORED_SETTINGS.slice(0, 20)],
  ['an invalid field', buildSliceEntry('settings', { dailyGoal: 'many' })[1]],
  ['a newer version', buildSliceEntry('settings', { dailyGoal: 50 }, 99)[1]],
])('a value with %s is reported and not overwritten', async (_, storedValue) => {
  const storage = createFakeStorage([[SETTINGS_KEY, storedValue]]);
  const store = await launchStore(storage);

  store.dispatch(settingsChanged({ dailyGoal: 5 }));
  await flushStorage();

  expect(store.getState().storageStatus.unreadableSliceKeys).toEqual(['settings']);
  expect(storage.values.get(SETTINGS_KEY)).toBe(storedValue);
});

test('a migration runs once', async () => {
  const storage = createFakeStorage([buildSliceEntry('counter', { count: 3 })]);
  const migrations = [({ count }) => ({ count: count * 10 })];
  await launchCounterStore(storage, migrations);

  const restartedStore = await launchCounterStore(storage, migrations);

  expect(restartedStore.getState().count).toBe(30);
});

test('nothing is written after a failed migration', async () => {
  const storage = createFakeStorage([buildSliceEntry('counter', { count: 3 })]);

  await launchCounterStore(storage, [
    () => {
      throw new Error('migration failure');
    },
  ]);

  expect(storage.writtenKeys).toEqual([]);
});

test('a change on a full disk is written once there is space', async () => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  storage.faults.isDiskFull = true;
  store.dispatch(settingsChanged({ dailyGoal: 35 }));
  await jest.advanceTimersByTimeAsync(12_000);

  storage.faults.isDiskFull = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect((await launchStore(storage)).getState().settings.dailyGoal).toBe(35);
});

test('a retry does not replace a later change', async () => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  storage.faults.isDiskFull = true;
  store.dispatch(settingsChanged({ dailyGoal: 35 }));
  await flushStorage();
  storage.faults.isDiskFull = false;

  store.dispatch(settingsChanged({ dailyGoal: 40 }));
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await launchStore(storage)).getState().settings.dailyGoal).toBe(40);
});
