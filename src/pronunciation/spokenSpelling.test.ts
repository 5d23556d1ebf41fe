import { getSpokenSpelling } from './spokenSpelling';

test('a word taught with its spoken tone is respelled with that tone', () => {
  expect(getSpokenSpelling({ thai: 'เขา', romanisation: 'káo' })).toBe('เค้า');
});

test('its homograph with the written tone keeps its spelling', () => {
  expect(getSpokenSpelling({ thai: 'เขา', romanisation: 'kǎo' })).toBe('เขา');
});
