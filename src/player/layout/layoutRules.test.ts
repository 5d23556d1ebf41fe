import { buildDisplayMetrics } from '@/testing/displayMetrics';

import { listAvailableLayouts, resolveLayout } from './layoutRules';

const UNFOLDED_SCREEN = { width: 829, height: 690 };

test.each([
  ['a small phone', 320, 568, 'portrait'],
  ['a phone', 390, 844, 'portrait'],
  ['a phone held sideways', 844, 390, 'sideBySide'],
  ['a folded Galaxy Z Fold 5', 344, 882, 'folded'],
  ['a folded Galaxy Z Fold 6', 369, 905, 'folded'],
  ['a folded Galaxy Z Fold 7', 411, 960, 'folded'],
  ['a folded iPhone', 466, 678, 'folded'],
  ['a cover screen held sideways', 882, 344, 'sideBySide'],
  ['a cover screen too short for docked controls', 360, 374, 'portrait'],
  ['an unfolded Galaxy Z Fold 5', 690, 829, 'tabletop'],
  ['an unfolded Pixel 9 Pro Fold', 852, 883, 'tabletop'],
  ['an unfolded Pixel Fold held sideways', 841, 701, 'sideBySide'],
  ['an unfolded iPhone held sideways', 951, 669, 'sideBySide'],
])('%s (%i×%i) defaults to %s', (_device, width, height, expectedLayout) => {
  expect(resolveLayout(buildDisplayMetrics(width, height))).toBe(expectedLayout);
});

test('a phone-shaped window is folded once the device has been unfolded', () => {
  expect(resolveLayout(buildDisplayMetrics(411, 797, { hasBeenUnfolded: true }))).toBe('folded');
});

test('a split screen narrower than 500 pt is portrait whatever the override', () => {
  const display = buildDisplayMetrics(499, 690, { screenSize: UNFOLDED_SCREEN });

  expect(resolveLayout(display, 'folded')).toBe('portrait');
});

test('a split screen of 500 pt follows the override', () => {
  const display = buildDisplayMetrics(500, 690, { screenSize: UNFOLDED_SCREEN });

  expect(resolveLayout(display, 'folded')).toBe('folded');
});

test('a wide split screen is side by side', () => {
  const display = buildDisplayMetrics(829, 340, { screenSize: UNFOLDED_SCREEN });

  expect(resolveLayout(display)).toBe('sideBySide');
});

test('a large split screen does not default to tabletop', () => {
  const display = buildDisplayMetrics(640, 1366, { screenSize: { width: 1024, height: 1366 } });

  expect(resolveLayout(display)).toBe('portrait');
});

test('an override that does not fit the window is ignored', () => {
  expect(resolveLayout(buildDisplayMetrics(844, 390), 'tabletop')).toBe('sideBySide');
});

test.each([
  [320, 568, ['portrait']],
  [390, 844, ['portrait', 'folded', 'tabletop']],
  [844, 390, ['sideBySide']],
  [690, 829, ['portrait', 'folded', 'sideBySide', 'tabletop']],
  [829, 690, ['sideBySide', 'tabletop']],
])('a %i×%i window offers %j', (width, height, expectedLayouts) => {
  expect(listAvailableLayouts(buildDisplayMetrics(width, height))).toEqual(expectedLayouts);
});
