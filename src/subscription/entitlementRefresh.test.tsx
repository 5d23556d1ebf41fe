import { screen } from '@testing-library/react-native';

import { advanceTime, returnToForeground } from '@/testing/device';
import { buildEntitlement } from '@/testing/factories';
import { pressControl, renderApp } from '@/testing/renderApp';
import { restartApp } from '@/testing/restartApp';
import { answerCard, startReview } from '@/testing/review';
import { buildSavedWord } from '@/testing/wordFactories';

import { SLOW_CALL_DURATION_MS } from '../../dev/fakes/fakeBilling';

test('acceptance 7: after the subscription expires, a review session runs normally', async () => {
  const words = [buildSavedWord({ thai: 'กาแฟ' }), buildSavedWord({ thai: 'เย็น' })];
  const { dependencies, store } = await renderApp({ isSubscribed: true, words });
  dependencies.billing.switches.subscription = 'expired';
  await returnToForeground();

  await startReview();
  await answerCard('Good');
  await answerCard('Good');

  expect(store.getState().entitlement.active).toBe(false);
  expect(screen.getByText('2 cards done')).toBeOnTheScreen();
});

test('the entitlement is refreshed at launch', async () => {
  const { dependencies } = await renderApp({ isSubscribed: true });
  dependencies.billing.switches.subscription = 'expired';

  const { store } = await restartApp(dependencies);

  expect(store.getState().entitlement.active).toBe(false);
});

test('the entitlement is refreshed on return to the foreground', async () => {
  const { dependencies, store } = await renderApp({ isSubscribed: true });
  dependencies.billing.switches.subscription = 'expired';

  await returnToForeground();

  expect(store.getState().entitlement.active).toBe(false);
});

test('the entitlement is refreshed on reconnect', async () => {
  const { dependencies, store } = await renderApp({ isSubscribed: true });
  await dependencies.connectivity.setOnline(false);
  dependencies.billing.switches.subscription = 'expired';

  await dependencies.connectivity.setOnline(true);
  await advanceTime(1);

  expect(store.getState().entitlement.active).toBe(false);
});

test('a failed refresh leaves the cached entitlement as it was', async () => {
  const { dependencies, store } = await renderApp({ isSubscribed: true });
  const cachedEntitlement = store.getState().entitlement;
  dependencies.billing.switches.billingService = 'unavailable';

  await returnToForeground();

  expect(store.getState().entitlement).toBe(cachedEntitlement);
});

test('a malformed entitlement from Billing is not cached', async () => {
  const { dependencies, store } = await renderApp();
  dependencies.billing.getEntitlement = async () => buildEntitlement({ checkedAt: 'today' });

  await returnToForeground();

  expect(store.getState().entitlement.active).toBe(false);
});

test('a refresh that started before a purchase does not undo it', async () => {
  const { dependencies, store } = await renderApp({ url: 'siang://plus' });
  const staleEntitlement = buildEntitlement({ active: false });
  dependencies.billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(() => resolve(staleEntitlement), SLOW_CALL_DURATION_MS));
  await returnToForeground();

  await pressControl('Subscribe');
  await advanceTime(SLOW_CALL_DURATION_MS);

  expect(store.getState().entitlement.active).toBe(true);
});
