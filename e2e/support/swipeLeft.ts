import type { Locator } from '@playwright/test';

export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const { mouse } = locator.page();
  await mouse.move(x + width * 0.9, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.2, y + height / 2, { steps: 12 });
  await mouse.up();
}
