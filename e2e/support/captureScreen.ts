import path from 'node:path';

import type { Page } from '@playwright/test';

import { ARTIFACTS_DIRECTORY } from './environment';

const THEME_SETTLE_MS = 200;
const LAYOUT_SETTLE_MS = 400;

/** Window sizes with their safe-area insets. */
export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  folded: { width: 344, height: 882, insets: { top: 32, bottom: 16 } },
  unfolded: { width: 690, height: 829, insets: { top: 32, bottom: 16 } },
  unfoldedLandscape: { width: 829, height: 690, insets: { top: 32, bottom: 16 } },
  fold6Folded: { width: 369, height: 905, insets: { top: 32, bottom: 16 } },
  fold6Unfolded: { width: 707, height: 823, insets: { top: 32, bottom: 16 } },
  fold7Folded: { width: 411, height: 960, insets: { top: 32, bottom: 16 } },
  fold7Unfolded: { width: 750, height: 832, insets: { top: 32, bottom: 16 } },
  pixelFolded: { width: 411, height: 797, insets: { top: 32, bottom: 16 } },
  pixelUnfolded: { width: 841, height: 701, insets: { top: 32, bottom: 16 } },
  pixel9Folded: { width: 443, height: 995, insets: { top: 32, bottom: 16 } },
  pixel9Unfolded: { width: 852, height: 883, insets: { top: 32, bottom: 16 } },
  iphoneFolded: { width: 466, height: 678, insets: { right: 84, bottom: 20 } },
  iphoneUnfolded: { width: 951, height: 669, insets: { top: 24, bottom: 20 } },
  phoneLandscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  smallLandscape: { width: 568, height: 320, insets: {} },
  splitScreen: { width: 320, height: 400, insets: { top: 24 } },
  desktop: { width: 1440, height: 900, insets: {} },
};

export type DeviceName = keyof typeof DEVICES;

const DEFAULT_DEVICES: DeviceName[] = ['small', 'phone', 'folded', 'unfolded', 'unfoldedLandscape'];

export async function emulateDevice(page: Page, deviceName: DeviceName): Promise<void> {
  const { width, height, insets } = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/** Stops the app's timers, so that a transient state lasts through every capture. */
export async function stopTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (let timerId = window.setTimeout(() => {}); timerId > 0; timerId--) clearTimeout(timerId);
  });
}

/** SCREENSHOT_DEVICES=phone,small limits a run. */
export function filterEnabledDevices(deviceNames: DeviceName[]): DeviceName[] {
  const enabledNames: string[] = process.env.SCREENSHOT_DEVICES?.split(',') ?? deviceNames;
  return deviceNames.filter((deviceName) => enabledNames.includes(deviceName));
}

/** Writes the current screen to artifacts/screenshots/<device>-<scheme>/<name>.png. */
export async function captureColorSchemes(
  page: Page,
  name: string,
  deviceName: DeviceName,
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_SETTLE_MS);
    await page.screenshot({
      path: path.join(ARTIFACTS_DIRECTORY, `screenshots/${deviceName}-${colorScheme}/${name}.png`),
      style: '[aria-label="Development panel"] { display: none }',
    });
  }
}

/** Captures the current screen, light and dark, on each device. */
export async function captureScreen(
  page: Page,
  name: string,
  deviceNames = DEFAULT_DEVICES,
): Promise<void> {
  for (const deviceName of filterEnabledDevices(deviceNames)) {
    await emulateDevice(page, deviceName);
    await captureColorSchemes(page, name, deviceName);
  }
  await emulateDevice(page, 'phone');
}
