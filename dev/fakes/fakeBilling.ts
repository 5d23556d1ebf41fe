import { addDays } from 'date-fns/addDays';

import { type Billing, BillingError } from '@/subscription/billing';
import { buildInactiveEntitlement, type Entitlement } from '@/subscription/entitlement';
import { TRIAL_DAY_COUNT } from '@/subscription/planTerms';

import type { Switches } from '../panel/switchDefinitions';

export const SLOW_CALL_DURATION_MS = 8000;

export type BillingSwitches = Pick<Switches, 'billingService' | 'purchaseResult' | 'subscription'>;
type Subscription = Switches['subscription'];

interface FakeBillingState {
  getSwitches: () => BillingSwitches;
  getIsOnline: () => boolean;
  setSubscription: (subscription: Subscription) => void;
}

function buildEntitlement(subscription: Subscription, now: Date): Entitlement {
  const entitlement = buildInactiveEntitlement(now);
  const getExpiry = (dayCount: number) => addDays(now, dayCount).toISOString();
  switch (subscription) {
    case 'none':
    case 'restorable':
      return entitlement;
    case 'expired':
      return { ...entitlement, expiresAt: getExpiry(-1) };
    case 'monthly':
      return { ...entitlement, active: true, plan: 'monthly', expiresAt: getExpiry(30) };
    case 'yearly':
      return { ...entitlement, active: true, plan: 'yearly', expiresAt: getExpiry(365) };
    case 'trial':
      return {
        ...buildEntitlement('yearly', now),
        inTrial: true,
        expiresAt: getExpiry(TRIAL_DAY_COUNT),
      };
  }
}

/** A store whose only record is the `subscription` switch. Only `none` is eligible for a trial. */
export function createFakeBilling({
  getSwitches,
  getIsOnline,
  setSubscription,
}: FakeBillingState): Billing {
  const getIsTrialEligible = () => getSwitches().subscription === 'none';
  const getCurrentEntitlement = () => buildEntitlement(getSwitches().subscription, new Date());

  async function simulateRequest(): Promise<void> {
    const { billingService } = getSwitches();
    if (!getIsOnline()) throw new Error('billing request failed: isOnline=false');
    if (billingService === 'unavailable') throw new BillingError('unavailable');
    if (billingService === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_DURATION_MS));
    }
  }

  return {
    async getPlans() {
      await simulateRequest();
      return [
        { id: 'monthly', localisedPrice: '$9.99', isTrialEligible: false },
        { id: 'yearly', localisedPrice: '$59.99', isTrialEligible: getIsTrialEligible() },
      ];
    },

    async purchase(planId) {
      await simulateRequest();
      const { purchaseResult } = getSwitches();
      if (purchaseResult === 'cancelled' || purchaseResult === 'refused') {
        throw new BillingError(purchaseResult);
      }
      if (purchaseResult === 'success') {
        setSubscription(planId === 'yearly' && getIsTrialEligible() ? 'trial' : planId);
      }
      return getCurrentEntitlement();
    },

    async restore() {
      await simulateRequest();
      if (getSwitches().subscription === 'restorable') setSubscription('yearly');
      return getCurrentEntitlement();
    },

    async getEntitlement() {
      await simulateRequest();
      return getCurrentEntitlement();
    },
  };
}
