import { formatDueDate, formatDuePhrase, formatInterval } from './dueDates';

const now = new Date('2027-01-09T08:00:00Z');

test.each([
  ['2026-12-01T08:00:00Z', 'Due now', 'now'],
  ['2027-01-09T08:00:00Z', 'Due now', 'now'],
  ['2027-01-09T08:10:00Z', 'Today 08:10', 'today at 08:10'],
  ['2027-01-10T07:15:00Z', 'Tomorrow 07:15', 'tomorrow at 07:15'],
  ['2027-01-10T08:00:00Z', 'Tomorrow 08:00', 'tomorrow at 08:00'],
  ['2027-01-10T08:01:00Z', 'Tomorrow', 'tomorrow'],
  ['2027-01-11T00:30:00Z', 'In 2 days', 'in 2 days'],
  ['2027-01-23T08:00:00Z', 'In 14 days', 'in 14 days'],
  ['2027-01-24T08:00:00Z', '24 Jan', 'on 24 Jan'],
  ['2028-02-02T08:00:00Z', '2 Feb 2028', 'on 2 Feb 2028'],
])('%s is "%s" on a badge and "%s" in a sentence', (dueAt, expectedLabel, expectedPhrase) => {
  expect(formatDueDate(dueAt, now)).toBe(expectedLabel);
  expect(formatDuePhrase(dueAt, now)).toBe(expectedPhrase);
});

test.each([
  [0, '10 min'],
  [1, '1 day'],
  [1.32, '1.3 days'],
  [48.75, '49 days'],
  [150, '5 months'],
  [730, '2 years'],
])('an interval of %d days is "%s"', (intervalDays, expectedText) => {
  expect(formatInterval(intervalDays)).toBe(expectedText);
});
