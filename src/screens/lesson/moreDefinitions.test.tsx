import { screen } from '@testing-library/react-native';

import { buildDictionaryEntry } from '@/testing/factories';
import { createFakeDependencies } from '@/testing/fakeDependencies';
import { pressWord, renderLesson, withinWordSheet } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';

async function renderWordSheet(options?: Parameters<typeof renderLesson>[0]) {
  const app = await renderLesson(options);
  app.server.http.onGet('/dictionary').reply(200, buildDictionaryEntry());
  await pressWord(2, 'กาแฟ');
  const getLookups = () => app.server.http.history.get.filter(({ url }) => url === '/dictionary');
  return { ...app, getLookups };
}

test('opening the Word sheet sends nothing about the word', async () => {
  const { getLookups } = await renderWordSheet();

  expect(getLookups()).toEqual([]);
});

test('"More definitions" shows senses, classifiers, examples and the credit', async () => {
  await renderWordSheet();

  await pressControl('More definitions');

  expect(await screen.findByText('noun · coffee; coffee plant')).toBeOnTheScreen();
  expect(screen.getByText('แก้ว, ถ้วย')).toBeOnTheScreen();
  expect(withinWordSheet().getByText('kɔ̌ɔ gaa\u2011fɛɛ yen')).toBeOnTheScreen();
  expect(screen.getByText('Test dictionary')).toBeOnTheScreen();
});

test('a lookup carries no token although one is stored', async () => {
  const { tokenStorage } = createFakeDependencies();
  await tokenStorage.writeToken('session-token');
  const { getLookups } = await renderWordSheet({ dependencies: { tokenStorage } });

  await pressControl('More definitions');

  expect(getLookups()[0]?.params).toEqual({ lemmaId: 'กาแฟ' });
  expect(getLookups()[0]?.headers).not.toHaveProperty('Authorization');
});

test('a pending lookup shows a loading state', async () => {
  const { server } = await renderWordSheet();
  server.http.onGet('/dictionary').reply(() => new Promise(() => {}));

  await pressControl('More definitions');

  expect(screen.getByLabelText('Loading definitions')).toBeOnTheScreen();
});

test('offline, the sheet keeps the local meaning and says "Unavailable offline"', async () => {
  const { dependencies } = await renderWordSheet();
  await dependencies.connectivity.setOnline(false);

  await pressControl('More definitions');

  expect(await screen.findByText('Unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText('coffee')).toBeOnTheScreen();
});

test('the HTML of a captive portal counts as a failed lookup', async () => {
  const { server } = await renderWordSheet();
  server.http.onGet('/dictionary').reply(200, '<html>Sign in to Wi-Fi</html>');

  await pressControl('More definitions');

  expect(await screen.findByText('Unavailable offline')).toBeOnTheScreen();
});

test('a failed lookup can be repeated', async () => {
  const { dependencies } = await renderWordSheet();
  await dependencies.connectivity.setOnline(false);
  await pressControl('More definitions');
  await dependencies.connectivity.setOnline(true);

  await pressControl('More definitions');

  expect(await screen.findByText('Test dictionary')).toBeOnTheScreen();
});
