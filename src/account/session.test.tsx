import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { deleteLocalData } from '@/store/deleteLocalData';
import { enterCode, renderSignedIn, submitEmail } from '@/testing/account';
import { advanceTime, returnToForeground } from '@/testing/device';
import { pressControl } from '@/testing/renderApp';
import { restartApp } from '@/testing/restartApp';

const NOT_AUTHENTICATED = { code: 'not_authenticated', message: 'Invalid token.' };

test('a session survives a restart offline', async () => {
  const { dependencies } = await renderSignedIn();

  await restartApp(dependencies, { isOnline: false, url: 'siang://profile' });

  expect(screen.getByLabelText('Sign out')).toBeOnTheScreen();
  expect(await dependencies.tokenStorage.readToken()).toBe('token-1');
});

test('a token that the keychain kept through a reinstall is deleted', async () => {
  const { dependencies } = await renderSignedIn();
  await advanceTime(100);
  await AsyncStorage.clear();

  await restartApp(dependencies);

  expect(await dependencies.tokenStorage.readToken()).toBeNull();
});

test('the catalog is requested without the token', async () => {
  const { server } = await renderSignedIn();

  await pressControl('Lessons');

  const request = server.http.history.get.find(({ url }) => url === '/lessons')!;
  expect(request.headers).not.toHaveProperty('Authorization');
});

test('a revoked token signs the app out', async () => {
  const { server } = await renderSignedIn();
  server.http.onGet('/auth/account').reply(401, NOT_AUTHENTICATED);

  await returnToForeground();

  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
});

test('the same account can sign in again after its token was revoked', async () => {
  const { server } = await renderSignedIn();
  server.http.onGet('/auth/account').reply(401, NOT_AUTHENTICATED);
  await returnToForeground();
  server.http.onGet('/auth/account').timeout();

  await pressControl('Sign in');
  await submitEmail();
  await enterCode();
  await advanceTime(1);

  expect(screen.getByLabelText('Sign out')).toBeOnTheScreen();
});

test('a proxy’s 401 does not sign the app out', async () => {
  const { server } = await renderSignedIn();
  server.http.onGet('/auth/account').reply(401, '<html>Log in to Wi-Fi</html>');

  await returnToForeground();

  expect(screen.getByLabelText('Sign out')).toBeOnTheScreen();
});

test('Sign out revokes the token on the server', async () => {
  const { server } = await renderSignedIn();

  await pressControl('Sign out');

  expect(server.http.history.post.at(-1)).toMatchObject({
    url: '/auth/logout',
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('Sign out works offline', async () => {
  const { dependencies } = await renderSignedIn();
  await dependencies.connectivity.setOnline(false);

  await pressControl('Sign out');

  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
  expect(await dependencies.tokenStorage.readToken()).toBeNull();
});

test('deleting all local data deletes the token', async () => {
  const { dependencies, store } = await renderSignedIn();

  await act(() => store.dispatch(deleteLocalData()));

  expect(await dependencies.tokenStorage.readToken()).toBeNull();
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete account');
    await pressControl('Delete my account');
  }

  test('sends nothing without a confirmation', async () => {
    const { server } = await renderSignedIn();

    await pressControl('Delete account');
    await pressControl('Cancel');

    expect(server.http.history.delete).toHaveLength(0);
  });

  test('signs out once the server has deleted the account', async () => {
    await renderSignedIn();

    await confirmDeletion();

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
  });

  test('fails with a message behind a captive portal', async () => {
    const { server } = await renderSignedIn();
    server.http.onDelete('/auth/account').reply(200, '<html>Log in to Wi-Fi</html>');

    await confirmDeletion();

    expect(screen.getByText(/^Siang couldn’t be reached/)).toBeOnTheScreen();
  });

  test('asks for a new sign-in if the token was revoked', async () => {
    const { server } = await renderSignedIn();
    server.http.onDelete('/auth/account').reply(401, NOT_AUTHENTICATED);

    await confirmDeletion();

    expect(screen.getByText(/Sign in again to delete your account/)).toBeOnTheScreen();
  });
});
