import type { Page } from '@playwright/test';

import type { Progress } from '@/catalog/progressSlice';
import type { Settings } from '@/settings/settingsSlice';
import type { Entitlement } from '@/subscription/entitlement';
import { buildSliceEntry } from '@/testing/sliceEntries';
import { buildWordEntries } from '@/testing/wordFactories';
import type { SavedWord } from '@/vocab/savedWord';

export interface StoredData {
  words?: SavedWord[];
  entitlement?: Entitlement;
  progress?: Progress;
  settings?: Partial<Settings>;
}

/** AsyncStorage is localStorage in the preview. */
export function buildStorageItems({ words = [], ...slices }: StoredData) {
  const entries = buildWordEntries(words);
  for (const [key, state] of Object.entries(slices)) entries.push(buildSliceEntry(key, state));
  return entries.map(([name, value]) => ({ name, value }));
}

/** Adds `storedData` to storage while the app is closed, then launches the app at `path`. */
export async function openAppWithData(page: Page, path: string, storedData: StoredData) {
  // Any static file of the preview has the app's origin.
  await page.goto('/metadata.json');
  await page.evaluate(
    (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    buildStorageItems(storedData),
  );
  await page.goto(path);
}
