import { execFileSync } from 'node:child_process';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { APP_URL, e2eEnvironment } from './environment';
import { buildStorageItems, type StoredData } from './storedData';
import {
  SWITCH_DEFINITIONS,
  type Switches,
  SWITCHES_STORAGE_KEY,
  type SwitchName,
} from '../../dev/panel/switchDefinitions';
import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/scripts/environment';

export { expect };

interface AppOptions {
  /** The development panel's switches at launch. */
  switches: Partial<Switches>;
  /** The saved words and settings at launch. */
  storedData: StoredData;
}

export const test = baseTest.extend<AppOptions>({
  switches: [{}, { option: true }],
  storedData: [{}, { option: true }],

  storageState: async ({ switches, storedData }, provideFixture) => {
    const localStorage = [
      { name: 'development:apiPort', value: e2eEnvironment.API_PORT },
      {
        name: SWITCHES_STORAGE_KEY,
        value: JSON.stringify({ thaiVoice: 'simulated', ...switches }),
      },
      ...buildStorageItems(storedData),
    ];
    await provideFixture({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
  },

  context: async ({ context }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await context.route(/^https?:\/\/(?!127\.0\.0\.1:)/, (route) => route.abort());
    await provideFixture(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Changes a switch through the development panel. */
export async function setSwitch<Name extends SwitchName>(
  page: Page,
  name: Name,
  value: Switches[Name],
): Promise<void> {
  await page.getByLabel('Development panel').click();
  const switchGroup = page.getByRole('radiogroup', {
    name: SWITCH_DEFINITIONS[name].label,
    exact: true,
  });
  await switchGroup.getByRole('radio', { name: value, exact: true }).click();
  await page.getByLabel('Close panel').click();
}

/** Runs manage.py against the end-to-end database and returns its standard output. */
export function runManageCommand(...commandArguments: string[]): string {
  return execFileSync(PYTHON_PATH, ['server/manage.py', ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: e2eEnvironment,
  });
}
