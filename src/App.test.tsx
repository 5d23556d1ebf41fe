import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/testing/renderApp';

jest.mock('@/screens/ProfileScreen', () => ({
  ProfileScreen() {
    throw new Error('render failure');
  },
}));

test('the first launch opens Lessons without a sign-in gate', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
});

test('a screen that throws offers a way back to Lessons', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  await pressControl('Profile');

  await pressControl('Back to lessons');

  expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
