import { render, screen } from '@testing-library/react-native';

import { Romanisation } from './Romanisation';

test('each syllable has the colour of its tone', () => {
  render(<Romanisation text="nám-kɛ̌ng" />);

  expect(screen.getByText('nám')).toHaveStyle({ color: '#25669B' });
  expect(screen.getByText('kɛ̌ng')).toHaveStyle({ color: '#3C7434' });
});

test('a name in Thai script has the Thai font and no tone colour', () => {
  render(<Romanisation text="kun น้ำผึ้ง" />);

  expect(screen.getByText('น้ำผึ้ง').props.style).toEqual({ fontFamily: 'Sarabun_500Medium' });
});

test('a line has non-breaking hyphens inside its words', () => {
  render(<Romanisation text="kɔ̌ɔ gaa-fɛɛ" />);

  expect(screen.getByText('kɔ̌ɔ gaa\u2011fɛɛ')).toBeOnTheScreen();
});

test('a single word keeps hyphens at which it can wrap', () => {
  render(<Romanisation text="gaa-fɛɛ" />);

  expect(screen.getByText('gaa-fɛɛ')).toBeOnTheScreen();
});

test.each([
  ['kun kráp', 22],
  ['kun น้ำผึ้ง', 26.25],
])('"%s" has a line height of %d', (text, expectedLineHeight) => {
  render(<Romanisation text={text} />);

  expect(screen.getByText(text)).toHaveStyle({ lineHeight: expectedLineHeight });
});
