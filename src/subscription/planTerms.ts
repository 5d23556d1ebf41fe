import type { Plan, PlanId } from './billing';

export const TRIAL_DAY_COUNT = 7;

export const PLAN_NAMES: Record<PlanId, string> = { monthly: 'Monthly', yearly: 'Yearly' };

const PLAN_PERIODS: Record<PlanId, string> = { monthly: 'month', yearly: 'year' };

interface PlanTerms {
  price: string;
  offer: string;
  renewal: string;
}

export function formatPlanTerms({ id, localisedPrice, isTrialEligible }: Plan): PlanTerms {
  const period = PLAN_PERIODS[id];
  const hasTrial = id === 'yearly' && isTrialEligible;
  const recurringPrice = `${localisedPrice} a ${period}`;
  const deadline = `at least 24 hours before the ${hasTrial ? 'trial or period' : 'period'} ends`;
  return {
    price: `${localisedPrice} / ${period}`,
    offer: hasTrial
      ? `${TRIAL_DAY_COUNT}-day free trial, then ${recurringPrice}`
      : `Billed every ${period}`,
    renewal: `Renews automatically at ${recurringPrice} unless you cancel ${deadline}.`,
  };
}
