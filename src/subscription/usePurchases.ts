// The callbacks of these mutations run even if the caller unmounts before the store replies.
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';
import { useAppDispatch } from '@/store/hooks';

import { type Billing, hasBillingErrorCode, type PlanId } from './billing';
import type { Entitlement } from './entitlement';
import { entitlementReceived } from './entitlementSlice';
import { describeBillingError } from './messages';

const BILLING_MUTATION_KEY = ['billing'];

/** Why a purchase or a restore did not unlock lessons. */
export interface BillingNotice {
  message: string;
  isError: boolean;
}

type ShowNotice = (notice: BillingNotice) => void;
type BillingMutation<Input> = UseMutationResult<Entitlement, Error, Input>;

interface BillingMutationOptions<Input> {
  callBilling: (billing: Billing, input: Input) => Promise<Entitlement>;
  activeMessage: string;
  inactiveMessage: string;
  showNotice: ShowNotice;
}

function useBillingMutation<Input>({
  callBilling,
  activeMessage,
  inactiveMessage,
  showNotice,
}: BillingMutationOptions<Input>): BillingMutation<Input> {
  const { billing } = useDependencies();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useMutation({
    mutationKey: BILLING_MUTATION_KEY,
    mutationFn: (input) => callBilling(billing, input),
    onSuccess(entitlement) {
      dispatch(entitlementReceived(entitlement));
      if (entitlement.active) showToast(activeMessage);
      else showNotice({ message: inactiveMessage, isError: false });
    },
    onError(error) {
      if (hasBillingErrorCode(error, 'cancelled')) return;
      showNotice({ message: describeBillingError(error), isError: true });
    },
  });
}

export function usePurchase(showNotice: ShowNotice): BillingMutation<PlanId> {
  return useBillingMutation({
    callBilling: (billing, planId) => billing.purchase(planId),
    activeMessage: 'Welcome to Siang Plus',
    inactiveMessage: 'Your payment is awaiting approval. Lessons unlock once it goes through.',
    showNotice,
  });
}

export function useRestore(showNotice: ShowNotice): BillingMutation<void> {
  return useBillingMutation({
    callBilling: (billing) => billing.restore(),
    activeMessage: 'Subscription restored',
    inactiveMessage: 'No subscription to restore',
    showNotice,
  });
}

/** Whether a purchase or a restore is pending, whichever screen started it. */
export function useIsBillingBusy(): boolean {
  return useIsMutating({ mutationKey: BILLING_MUTATION_KEY }) > 0;
}
