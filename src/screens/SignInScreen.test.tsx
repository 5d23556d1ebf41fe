import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { enterCode, renderSignedIn, renderSignIn, submitEmail } from '@/testing/account';
import { advanceTime } from '@/testing/device';
import { pressControl } from '@/testing/renderApp';

test('the sixth digit signs in and returns to Profile', async () => {
  await renderSignIn();
  await submitEmail('mali@example.com');

  await enterCode('123456');

  expect(await screen.findByLabelText('Sign out')).toBeOnTheScreen();
  expect(screen.getByText('mali@example.com')).toBeOnTheScreen();
});

test('the code is verified with the trimmed email', async () => {
  const { server } = await renderSignIn();
  await submitEmail(' mali@example.com ');

  await enterCode('012345');

  expect(server.http.history.post.at(-1)?.data).toBe(
    '{"email":"mali@example.com","code":"012345"}',
  );
});

test('the token is stored in secure storage only', async () => {
  const { dependencies } = await renderSignedIn();
  await advanceTime(100);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(await dependencies.tokenStorage.readToken()).toBe('token-1');
  expect(JSON.stringify(storedEntries)).not.toContain('token-1');
});

test('a malformed email is refused without a request', async () => {
  const { server } = await renderSignIn();

  await submitEmail('mali@example');

  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  expect(server.http.history.post).toHaveLength(0);
});

test('an unreachable server gives a message and keeps the typed email', async () => {
  const { server } = await renderSignIn();
  server.http.onPost('/auth/code').timeout();

  await submitEmail('mali@example.com');

  expect(screen.getByText(/^Siang couldn’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mali@example.com');
});

test('a captive portal’s page is not taken for a sent code', async () => {
  const { server } = await renderSignIn();
  server.http.onPost('/auth/code').reply(200, '<html>Log in to Wi-Fi</html>');

  await submitEmail();

  expect(screen.getByText(/^Siang couldn’t be reached/)).toBeOnTheScreen();
});

test('a throttled request shows the server’s message', async () => {
  const { server } = await renderSignIn();
  server.http.onPost('/auth/code').reply(429, { code: 'throttled', message: 'Wait 9 minutes.' });

  await submitEmail();

  expect(screen.getByText('Wait 9 minutes.')).toBeOnTheScreen();
});

test.each([
  { code: 'wrong_code', message: 'That code isn’t right.' },
  { code: 'expired_code', message: 'That code has expired.' },
  { code: 'too_many_attempts', message: 'Too many wrong tries.' },
])('$code is shown beside the field', async (error) => {
  const { server } = await renderSignIn();
  server.http.onPost('/auth/verify').reply(400, error);
  await submitEmail();

  await enterCode();

  expect(screen.getByText(error.message)).toBeOnTheScreen();
});

test('a wrong code is cleared from the field', async () => {
  const { server } = await renderSignIn();
  server.http.onPost('/auth/verify').reply(400, { code: 'wrong_code', message: 'Wrong.' });
  await submitEmail();

  await enterCode();

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code entered offline can be verified later without retyping', async () => {
  const { dependencies } = await renderSignIn();
  await submitEmail();
  await dependencies.connectivity.setOnline(false);
  await enterCode();
  await dependencies.connectivity.setOnline(true);

  await pressControl('Verify code');

  expect(await screen.findByLabelText('Sign out')).toBeOnTheScreen();
});

test('Resend is disabled during the countdown', async () => {
  await renderSignIn();
  await submitEmail();

  await advanceTime(12_000);

  expect(screen.getByLabelText('Resend in 18 s')).toBeDisabled();
});

test('Resend requests another code and restarts the countdown', async () => {
  const { server } = await renderSignIn();
  await submitEmail();
  await advanceTime(30_000);

  await pressControl('Resend code');

  expect(server.http.history.post.map(({ url }) => url)).toEqual(['/auth/code', '/auth/code']);
  expect(screen.getByLabelText('Resend in 30 s')).toBeOnTheScreen();
});

test('Change email returns to the typed address', async () => {
  await renderSignIn();
  await submitEmail('mail@example.com');

  await pressControl('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mail@example.com');
});
