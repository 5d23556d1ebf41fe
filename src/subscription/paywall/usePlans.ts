import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '@/api/useApiClient';
import { withTimeout } from '@/api/withTimeout';
import { useDependencies } from '@/dependencies';

import { type Billing, BillingError, type Plan, type PlanId } from '../billing';
import { BILLING_QUERY_KEY } from '../useEntitlement';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

async function loadPlans(billing: Billing): Promise<Plan[]> {
  const plans = await withTimeout(billing.getPlans(), REQUEST_TIMEOUT_MS);
  if (plans.length === 0) throw new BillingError('unavailable');
  return PLAN_ORDER.flatMap((planId) => plans.filter((plan) => plan.id === planId));
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: [...BILLING_QUERY_KEY, 'plans'],
    queryFn: () => loadPlans(billing),
    networkMode: 'offlineFirst',
    // A price or a trial from an earlier visit may no longer apply.
    gcTime: 0,
  });
}
