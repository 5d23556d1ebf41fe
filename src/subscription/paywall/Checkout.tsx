import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasBillingErrorCode, type Plan } from '../billing';
import { AWAITING_APPROVAL_MESSAGE, describeBillingError } from '../messages';
import { formatPlanTerms } from '../planTerms';
import type { PurchaseMutation } from '../usePurchases';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { LegalLinks } from '@/components/LegalLinks';
import { useShowToast } from '@/components/Toast';
import { spacing } from '@/theme';

interface CheckoutProps {
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined;
  purchase: PurchaseMutation;
  disabled: boolean;
  onCancel: () => void;
}

/** The selected plan's renewal terms, Subscribe with its result, and the legal links. */
export function Checkout({ plan, purchase, disabled, onCancel }: CheckoutProps): ReactNode {
  const showToast = useShowToast();
  const hasFailed = purchase.isError && !hasBillingErrorCode(purchase.error, 'cancelled');
  const isAwaitingApproval = purchase.isSuccess && !purchase.data.active;

  function handleError(error: Error): void {
    if (!hasBillingErrorCode(error, 'cancelled')) return;
    showToast('Purchase cancelled');
    onCancel();
  }

  return (
    <View style={styles.checkout}>
      {hasFailed && <InlineAlert align="center" message={describeBillingError(purchase.error)} />}
      {isAwaitingApproval && (
        <InlineAlert align="center" color="text" message={AWAITING_APPROVAL_MESSAGE} />
      )}
      {plan && (
        <AppText variant="caption" color="textMuted" align="center">
          {formatPlanTerms(plan).renewal}
        </AppText>
      )}
      <View>
        <Button
          label="Subscribe"
          isBusy={purchase.isPending}
          disabled={disabled || !plan}
          onPress={() => plan && purchase.mutate(plan.id, { onError: handleError })}
        />
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: spacing.sm },
});
