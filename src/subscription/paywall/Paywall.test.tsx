import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, openDeepLink } from '@/testing/device';
import { buildLesson } from '@/testing/factories';
import { createFakeDependencies } from '@/testing/fakeDependencies';
import { pressControl, renderApp } from '@/testing/renderApp';

import { type BillingSwitches, SLOW_CALL_DURATION_MS } from '../../../dev/fakes/fakeBilling';
import { type Billing, unavailableBilling } from '../billing';

async function openLockedLesson(
  switches: Partial<BillingSwitches> = {},
  billing?: Partial<Billing>,
) {
  const dependencies = createFakeDependencies();
  Object.assign(dependencies.billing.switches, switches);
  Object.assign(dependencies.billing, billing);
  const app = await renderApp({ lessons: [buildLesson({ isPreview: false })], dependencies });
  await pressControl(/^Ordering at a café.*Locked$/);
  return app;
}

test('acceptance 2: a locked lesson opens the Paywall with both plans, their terms and the trial', async () => {
  await openLockedLesson();

  expect(screen.getByText('$59.99 / year')).toBeOnTheScreen();
  expect(screen.getByText('7-day free trial, then $59.99 a year')).toBeOnTheScreen();
  expect(screen.getByText('$9.99 / month')).toBeOnTheScreen();
  expect(screen.getByText('Billed every month')).toBeOnTheScreen();
  expect(screen.getByText(/^Renews automatically at \$59\.99 a year/)).toBeOnTheScreen();
});

test('acceptance 2: a learner who is not eligible sees no trial', async () => {
  await openLockedLesson({ subscription: 'expired' });

  expect(screen.getByText('Billed every year')).toBeOnTheScreen();
  expect(screen.queryByText(/trial/)).toBeNull();
});

test('the renewal terms follow the selected plan', async () => {
  await openLockedLesson();

  await pressControl(/^Monthly/);

  expect(screen.getByText(/^Renews automatically at \$9\.99 a month/)).toBeOnTheScreen();
});

test('Subscribe buys the selected plan', async () => {
  const { store } = await openLockedLesson();

  await pressControl(/^Monthly/);
  await pressControl('Subscribe');

  expect(store.getState().entitlement).toMatchObject({ active: true, plan: 'monthly' });
});

test('a purchase continues to a lesson that a link opened above the Paywall', async () => {
  await renderApp({ lessons: [buildLesson({ isPreview: false })], url: 'siang://plus' });
  await openDeepLink('siang://lessons/cafe');
  await screen.findByText('$59.99 / year');

  await pressControl('Subscribe');

  expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
});

test('a purchase continues to the requested lesson', async () => {
  await openLockedLesson();

  await pressControl('Subscribe');

  expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
});

test('Subscribe stays disabled while the purchase is pending', async () => {
  const { dependencies } = await openLockedLesson();
  dependencies.billing.switches.billingService = 'slow';

  await pressControl('Subscribe');
  await advanceTime(SLOW_CALL_DURATION_MS / 2);

  expect(screen.getByLabelText('Subscribe')).toBeDisabled();
});

test('a purchase that ends after the Paywall was closed still unlocks lessons', async () => {
  const { dependencies, store } = await openLockedLesson();
  dependencies.billing.switches.billingService = 'slow';
  await pressControl('Subscribe');

  await pressControl('Close');
  await advanceTime(SLOW_CALL_DURATION_MS);

  expect(store.getState().entitlement.active).toBe(true);
});

test('a cancelled purchase returns to the previous screen unchanged', async () => {
  await openLockedLesson({ purchaseResult: 'cancelled' });

  await pressControl('Subscribe');

  expect(screen.getByLabelText(/^Ordering at a café.*Locked$/)).toBeOnTheScreen();
});

test.each([
  ['refused', /^The store refused the payment/],
  ['awaiting approval', /^Your payment is awaiting approval/],
] as const)(
  'a purchase that is %s stays on the Paywall with a message',
  async (purchaseResult, expectedMessage) => {
    await openLockedLesson({ purchaseResult });

    await pressControl('Subscribe');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Subscribe')).toBeEnabled();
  },
);

test('a purchase attempted offline is not made on reconnect', async () => {
  const { dependencies } = await openLockedLesson();
  await dependencies.connectivity.setOnline(false);

  await pressControl('Subscribe');
  await dependencies.connectivity.setOnline(true);
  await advanceTime(1);

  expect(screen.getByText(/^The store couldn’t be reached/)).toBeOnTheScreen();
  expect(dependencies.billing.switches.subscription).toBe('none');
});

test('Restore continues to the requested lesson', async () => {
  await openLockedLesson({ subscription: 'restorable' });

  await pressControl('Restore');

  expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openLockedLesson();

  await pressControl('Restore');

  expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
});

test('Subscribe is disabled while the plans load', async () => {
  await openLockedLesson({ billingService: 'slow' });

  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subscribe')).toBeDisabled();
});

test('plans that never load time out after 10 s', async () => {
  await openLockedLesson({}, { getPlans: () => new Promise(() => {}) });

  await advanceTime(10_001);

  expect(screen.getByText(/^The store couldn’t be reached/)).toBeOnTheScreen();
});

test('Retry loads plans that were unavailable', async () => {
  const { dependencies } = await openLockedLesson({ billingService: 'unavailable' });
  dependencies.billing.switches.billingService = 'available';

  await pressControl('Retry');

  expect(screen.getByText('$59.99 / year')).toBeOnTheScreen();
});

test('the production Billing reports that purchases are unavailable', async () => {
  await openLockedLesson({}, unavailableBilling);

  expect(screen.getByText(/^Purchases aren’t available/)).toBeOnTheScreen();
});

test.each([
  ['Watch the video free on YouTube', 'https://www.youtube.com/watch?v=sample-cafe'],
  ['Terms of Use', 'https://api.example.com/terms'],
  ['Privacy Policy', 'https://api.example.com/privacy'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openLockedLesson();

  await pressControl(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
