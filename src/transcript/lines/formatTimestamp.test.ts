import { formatTimestamp } from './formatTimestamp';

test.each([
  [0, '0:00'],
  [5999, '0:05'],
  [750_000, '12:30'],
  [3_723_000, '1:02:03'],
])('%i ms is formatted as %s', (timeMs, expectedText) => {
  expect(formatTimestamp(timeMs)).toBe(expectedText);
});
