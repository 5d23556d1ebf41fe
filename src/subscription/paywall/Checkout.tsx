import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { LegalLinks } from '@/components/LegalLinks';
import { spacing } from '@/theme';

import type { Plan } from '../billing';
import { formatPlanTerms } from '../planTerms';
import type { BillingNotice } from '../usePurchases';

interface CheckoutProps {
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined;
  notice: BillingNotice | null;
  isPurchasing: boolean;
  disabled: boolean;
  onSubscribe: (plan: Plan) => void;
}

export function Checkout({
  plan,
  notice,
  isPurchasing,
  disabled,
  onSubscribe,
}: CheckoutProps): ReactNode {
  return (
    <View style={styles.checkout}>
      {notice && (
        <InlineAlert
          align="center"
          color={notice.isError ? 'danger' : 'text'}
          message={notice.message}
        />
      )}
      {plan && (
        <AppText variant="caption" color="textMuted" align="center">
          {formatPlanTerms(plan).renewal}
        </AppText>
      )}
      <View>
        <Button
          label="Subscribe"
          isBusy={isPurchasing}
          disabled={disabled || !plan}
          onPress={() => plan && onSubscribe(plan)}
        />
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: spacing.sm },
});
