import type { StorageEntry } from '@/store/keyValueStorage';

/** What redux-persist stores for a slice: a JSON object with the JSON of each field. */
export function buildSliceEntry(key: string, state: object, version = 1): StorageEntry {
  const fields = Object.entries({ ...state, _persist: { version, rehydrated: true } });
  const serialisedFields = fields.map(([name, value]) => [name, JSON.stringify(value)]);
  return [`persist:${key}`, JSON.stringify(Object.fromEntries(serialisedFields))];
}
