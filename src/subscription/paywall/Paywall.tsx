import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/types';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';

import { hasBillingErrorCode, type Plan, type PlanId } from '../billing';
import { type BillingNotice, useIsBillingBusy, usePurchase, useRestore } from '../usePurchases';
import { Checkout } from './Checkout';
import { FreeVideoLink } from './FreeVideoLink';
import { PaywallLayout } from './PaywallLayout';
import { PlanPicker } from './PlanPicker';
import { usePlans } from './usePlans';

/** A purchase only changes the entitlement. The screen that renders the Paywall reacts to that. */
export function Paywall({ requestedLesson }: { requestedLesson?: Lesson }): ReactNode {
  const navigation = useNavigation();
  const plansQuery = usePlans();
  const [notice, setNotice] = useState<BillingNotice | null>(null);
  const purchase = usePurchase(setNotice);
  const restore = useRestore(setNotice);
  const isBusy = useIsBillingBusy();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const closePaywall = () => navigation.goBack();

  function startPurchase({ id }: Plan): void {
    setNotice(null);
    purchase.mutate(id, {
      onError(error) {
        if (hasBillingErrorCode(error, 'cancelled')) closePaywall();
      },
    });
  }

  function startRestore(): void {
    setNotice(null);
    restore.mutate();
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" onPress={closePaywall} />
        <Button
          label="Restore"
          variant="plain"
          isBusy={restore.isPending}
          disabled={isBusy}
          onPress={startRestore}
        />
      </View>
      <PaywallLayout
        plans={
          <PlanPicker
            plansQuery={plansQuery}
            selectedPlanId={plan?.id}
            disabled={isBusy}
            onSelect={setSelectedPlanId}
          />
        }
        checkout={
          <Checkout
            plan={plan}
            notice={notice}
            isPurchasing={purchase.isPending}
            disabled={isBusy}
            onSubscribe={startPurchase}
          />
        }
        videoLink={requestedLesson && <FreeVideoLink lesson={requestedLesson} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
