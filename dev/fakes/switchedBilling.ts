import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { BILLING_QUERY_KEY } from '@/subscription/useEntitlement';

import { createFakeBilling } from './fakeBilling';
import { getSwitches, updateSwitches, useSwitches } from '../panel/switches';

export const switchedBilling = createFakeBilling({
  getSwitches,
  getIsOnline: () => getSwitches().network === 'online',
  setSubscription: (subscription) => updateSwitches({ subscription }),
});

/** Applies the subscription switch at once, as a return to the foreground would. */
export function useSubscriptionSwitch(): void {
  const queryClient = useQueryClient();
  const { subscription } = useSwitches();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: BILLING_QUERY_KEY });
  }, [queryClient, subscription]);
}
