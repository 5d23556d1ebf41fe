import type { KeyValueStorage, StorageEntry } from '@/store/keyValueStorage';

const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with Android's read limit and switchable faults. */
export function createFakeStorage(entries: StorageEntry[] = []) {
  const values = new Map(entries);
  const writtenKeys: string[] = [];
  const faults = {
    isReadRejected: false,
    readDelayMs: 0,
    isDiskFull: false,
    /** After this many changed keys, writes never finish, as if the process had been killed. */
    writeCountBeforeStop: Infinity,
  };

  async function startRead() {
    if (faults.readDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, faults.readDelayMs));
    }
    if (faults.isReadRejected) throw new Error('Database Error');
  }

  function readValue(key: string) {
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }

  async function startWrite(key: string) {
    if (faults.writeCountBeforeStop === 0) await new Promise(() => {});
    faults.writeCountBeforeStop -= 1;
    writtenKeys.push(key);
  }

  const storage: KeyValueStorage = {
    getAllKeys: () => startRead().then(() => [...values.keys()]),
    getItem: (key) => startRead().then(() => readValue(key)),
    multiGet: (keys) => startRead().then(() => keys.map((key) => [key, readValue(key)])),
    async setItem(key, value) {
      if (faults.isDiskFull) throw new Error('database or disk is full');
      await startWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      await startWrite(key);
      values.delete(key);
    },
    // These two are not atomic, which is the case on iOS.
    async multiSet(pairs) {
      for (const [key, value] of pairs) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return { ...storage, faults, values, writtenKeys };
}

export type FakeStorage = ReturnType<typeof createFakeStorage>;
