import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device';
import { pressControl, renderApp } from './renderApp';

const ACCOUNT = { uid: 'account-1', email: 'mali@example.com' };

/** Opens Sign in from Profile, against a server that accepts every request. */
export async function renderSignIn() {
  const app = await renderApp({ url: 'siang://profile' });
  const { http } = app.server;
  http.onPost('/auth/code').reply(202, { resendAfterSec: 30 });
  http.onPost('/auth/verify').reply(200, { token: 'token-1', account: ACCOUNT });
  http.onPost('/auth/logout').reply(204);
  http.onGet('/auth/account').reply(200, ACCOUNT);
  http.onDelete('/auth/account').reply(204);
  await pressControl('Sign in');
  return app;
}

export async function submitEmail(email = ACCOUNT.email): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('Send code');
}

export async function enterCode(code = '123456'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await advanceTime(1);
}

/** Ends on Profile. */
export async function renderSignedIn() {
  const app = await renderSignIn();
  await submitEmail();
  await enterCode();
  await advanceTime(1);
  return app;
}
