import type { ReactNode } from 'react';

import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

const CHIP_HEIGHT = 36;
export const CHIP_HIT_SLOP = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface ChipProps extends Omit<PressableSurfaceProps, 'children'> {
  label: string;
  /** `radio` is one of several options, `switch` is a toggle and `button` has no state. */
  role: 'radio' | 'switch' | 'button';
  isChecked?: boolean;
  icon?: IconName;
  /** Shows only `icon` and keeps the label for screen readers. */
  isLabelHidden?: boolean;
}

export function Chip({
  label,
  isChecked,
  icon,
  isLabelHidden = false,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const labelColor = isChecked ? 'onPrimary' : 'text';
  return (
    <PressableSurface
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={CHIP_HIT_SLOP}
      {...pressableProps}
      style={[styles.chip, isChecked && styles.checked, style]}
    >
      {icon && <Icon name={icon} size={16} color={labelColor} />}
      {!isLabelHidden && (
        <AppText variant="captionStrong" color={labelColor} numberOfLines={1}>
          {label}
        </AppText>
      )}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
