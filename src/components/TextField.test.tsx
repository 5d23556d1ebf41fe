import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('screen readers announce the error of a field', () => {
  render(<TextField label="Email" error="Enter an email address." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter an email address.',
  );
});
