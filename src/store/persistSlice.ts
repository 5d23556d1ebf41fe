import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, KEY_PREFIX, persistReducer, type PersistState } from 'redux-persist';
import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { getCurrentVersion, migrateValue, type Migration } from './migrations';

export type SliceStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

interface PersistedSlice<State> {
  key: string;
  reducer: Reducer<State>;
  /** Must accept every state that `reducer` can produce. */
  schema: z.ZodType<State>;
  /** A new top-level field needs no migration: it takes its initial value. */
  migrations?: Migration[];
}

const storedSliceSchema = z.looseObject({
  _persist: z.object({ version: z.int(), rehydrated: z.boolean() }),
});

/** Wraps a small slice with redux-persist. Its value is migrated and validated when it is read. */
export function persistSlice<State extends object>(
  storage: SliceStorage,
  { key, reducer, schema, migrations = [] }: PersistedSlice<State>,
): Reducer<State & { _persist: PersistState }> {
  const initialState = reducer(undefined, { type: 'store/initialStateRequested' });
  let isWritable = false;

  function parseStoredSlice(storedSlice: object): State & { _persist: PersistState } {
    const { _persist, ...storedState } = storedSliceSchema.parse(storedSlice);
    const migratedState = migrateValue(storedState, _persist.version, migrations);
    return { ...schema.parse(Object.assign({}, initialState, migratedState)), _persist };
  }

  // After a failed read or its own timeout, redux-persist writes the initial state over the value.
  return persistReducer(
    {
      key,
      version: getCurrentVersion(migrations),
      timeout: 0,
      storage: {
        ...storage,
        async setItem(storageKey: string, value: string) {
          if (isWritable) await storage.setItem(storageKey, value);
        },
      },
      async getStoredState(config) {
        const storedSlice = await getStoredState(config);
        const state = storedSlice && parseStoredSlice(storedSlice);
        isWritable = true;
        return state;
      },
    },
    reducer,
  );
}

/** Moves a slice's invalid value to another key, so that the slice restarts from its initial state. */
export async function quarantineSlice(storage: SliceStorage, key: string): Promise<void> {
  const value = await storage.getItem(KEY_PREFIX + key);
  if (value === null) return;
  await storage.setItem(`quarantine:${key}:${Date.now()}`, value);
  await storage.removeItem(KEY_PREFIX + key);
}
