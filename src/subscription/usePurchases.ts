import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasBillingErrorCode, type PlanId } from './billing';
import type { Entitlement } from './entitlement';
import { entitlementReceived } from './entitlementSlice';
import { describeBillingError } from './messages';
import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';
import { useAppDispatch } from '@/store/hooks';

const BILLING_MUTATION_KEY = ['billing'];

export type PurchaseMutation = UseMutationResult<Entitlement, Error, PlanId>;

/** Caches the entitlement even if the caller unmounts before the store replies. */
export function usePurchase(): PurchaseMutation {
  const { billing } = useDependencies();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useMutation({
    mutationKey: BILLING_MUTATION_KEY,
    mutationFn: (planId) => billing.purchase(planId),
    onSuccess(entitlement) {
      dispatch(entitlementReceived(entitlement));
      if (entitlement.active) showToast('Welcome to Siang Plus');
    },
  });
}

/** Reports its result in a toast. */
export function useRestore(): UseMutationResult<Entitlement, Error, void> {
  const { billing } = useDependencies();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useMutation({
    mutationKey: BILLING_MUTATION_KEY,
    mutationFn: () => billing.restore(),
    onSuccess(entitlement) {
      dispatch(entitlementReceived(entitlement));
      showToast(entitlement.active ? 'Subscription restored' : 'No subscription to restore');
    },
    onError(error) {
      if (!hasBillingErrorCode(error, 'cancelled')) showToast(describeBillingError(error));
    },
  });
}

/** Whether a purchase or a restore is pending, whichever screen started it. */
export function useIsBillingBusy(): boolean {
  return useIsMutating({ mutationKey: BILLING_MUTATION_KEY }) > 0;
}
