import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

test('text that shrinks to fit has no line height', () => {
  render(<AppText adjustsFontSizeToFit>Good</AppText>);

  expect(screen.getByText('Good')).toHaveStyle({ lineHeight: undefined });
});
