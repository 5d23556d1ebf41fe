import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import type { Plan } from '../billing';
import { formatPlanTerms, PLAN_NAMES } from '../planTerms';

export const PLAN_OPTION_HEIGHT = 76;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, disabled, onSelect }: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const { price, offer } = formatPlanTerms(plan);
  return (
    <PressableSurface
      role="radio"
      aria-label={`${PLAN_NAMES[plan.id]}, ${price}, ${offer}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{PLAN_NAMES[plan.id]}</AppText>
          <AppText variant="sectionTitle">{price}</AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {offer}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    boxShadow: shadows.card,
  },
  // A spread shadow thickens the border without moving the content.
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}, ${shadows.card}`,
  },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
