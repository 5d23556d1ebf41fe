import { buildInactiveEntitlement, type Entitlement } from './entitlement';

export type PlanId = NonNullable<Entitlement['plan']>;

export interface Plan {
  id: PlanId;
  /** The full price of one period, as the store formats it. */
  localisedPrice: string;
  isTrialEligible: boolean;
}

/** An app store's subscriptions. A call that cannot reach the store rejects. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  /** Resolves to an inactive entitlement while the payment awaits approval. */
  purchase: (planId: PlanId) => Promise<Entitlement>;
  /** Resolves to an inactive entitlement if there is nothing to restore. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

/** `unavailable` means that this build or device cannot make purchases. */
type BillingErrorCode = 'cancelled' | 'refused' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`billing call failed: code=${code}`);
    this.code = code;
  }
}

export function hasBillingErrorCode(error: unknown, code: BillingErrorCode): boolean {
  return error instanceof BillingError && error.code === code;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The Billing of a build with no billing vendor. It never grants access. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => buildInactiveEntitlement(new Date()),
};
