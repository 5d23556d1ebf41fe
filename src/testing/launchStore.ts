import { persistStore } from 'redux-persist';

import type { Files } from '@/device/files';
import { createAppStore } from '@/store/createAppStore';
import { loadVocab } from '@/vocab/storage/loadVocab';

import { createFakeDependencies } from './fakeDependencies';
import type { FakeStorage } from './fakeStorage';
import { createMemoryFiles } from './memoryFiles';

const FLUSH_DURATION_MS = 100;

export async function flushStorage(): Promise<void> {
  await jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS);
}

/** Starts a store without rendering. A second call stops the first store's timers, as a restart does. */
export async function launchStore(storage: FakeStorage, files: Files = createMemoryFiles()) {
  jest.useFakeTimers({ now: Date.now() });
  const store = createAppStore({ ...createFakeDependencies(), files }, storage);
  persistStore(store);
  void store.dispatch(loadVocab());
  await flushStorage();
  return store;
}
