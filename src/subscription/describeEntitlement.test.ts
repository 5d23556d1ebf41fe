import { buildEntitlement, TEST_NOW } from '@/testing/factories';

import { describeEntitlement } from './describeEntitlement';

test.each([
  [{ inTrial: true, expiresAt: '2027-01-16T08:00:00Z' }, 'Free trial ends 16 January'],
  [{ expiresAt: '2028-01-09T08:00:00Z' }, 'Paid until 9 January 2028'],
  [{ expiresAt: '2027-01-08T08:00:00Z' }, 'Active'],
  [{ expiresAt: null }, 'Active'],
  [{ active: false, expiresAt: '2027-01-08T08:00:00Z' }, 'Siang Plus ended 8 January'],
  [{ active: false, expiresAt: null }, 'Unlock every transcript'],
])('%j is described as "%s"', (overrides, expectedDescription) => {
  expect(describeEntitlement(buildEntitlement(overrides), TEST_NOW)).toBe(expectedDescription);
});
