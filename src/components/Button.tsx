import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  BUTTON_HEIGHT,
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  useColors,
} from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  plain: 'text',
};

interface ButtonProps extends Omit<PressableSurfaceProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      {...pressableProps}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.control },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.control,
  },
  danger: { backgroundColor: colors.danger, boxShadow: shadows.control },
  plain: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
}));
