import { buildEntitlement } from '@/testing/factories';

import { getEntitlementStatus } from './entitlement';

const entitlement = buildEntitlement({ checkedAt: '2027-01-09T08:00:00.000Z' });

test.each([
  ['at the moment of its check', '2027-01-09T08:00:00.000Z', 'active'],
  ['exactly 72 hours after its check', '2027-01-12T08:00:00.000Z', 'active'],
  ['1 ms past 72 hours', '2027-01-12T08:00:00.001Z', 'unconfirmed'],
  ['with the clock set back before its check', '2027-01-09T07:59:59.999Z', 'unconfirmed'],
])('an active entitlement %s (%s) is %s', (_description, now, expectedStatus) => {
  expect(getEntitlementStatus(entitlement, new Date(now))).toBe(expectedStatus);
});

test('an inactive entitlement is inactive however old its check is', () => {
  const inactiveEntitlement = { ...entitlement, active: false };

  expect(getEntitlementStatus(inactiveEntitlement, new Date('2027-06-01'))).toBe('inactive');
});

test('a renewal date that passes within the 72 hours does not end access', () => {
  const renewingEntitlement = { ...entitlement, expiresAt: '2027-01-10T00:00:00.000Z' };

  expect(getEntitlementStatus(renewingEntitlement, new Date('2027-01-11'))).toBe('active');
});
