import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/theme';

import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';
import type { Plan, PlanId } from '../billing';
import { describeBillingError } from '../messages';

interface PlanPickerProps {
  plansQuery: UseQueryResult<Plan[]>;
  selectedPlanId: PlanId | undefined;
  disabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({
  plansQuery,
  selectedPlanId,
  disabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  if (plansQuery.data) {
    return (
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {plansQuery.data.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlanId}
            disabled={disabled}
            onSelect={() => onSelect(plan.id)}
          />
        ))}
      </View>
    );
  }
  if (plansQuery.isPending) {
    return (
      <View accessible role="progressbar" aria-label="Loading plans" style={styles.options}>
        <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius={radii.row} />
        <Skeleton height={PLAN_OPTION_HEIGHT} borderRadius={radii.row} />
      </View>
    );
  }
  return (
    <Card style={styles.error}>
      <IconTile icon="storefront-outline" />
      <AppText role="alert" color="textSecondary" align="center">
        {describeBillingError(plansQuery.error)}
      </AppText>
      <Button label="Retry" onPress={() => void plansQuery.refetch()} style={styles.retry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  error: { alignItems: 'center' },
  retry: { alignSelf: 'stretch' },
});
