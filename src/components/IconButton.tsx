import type { ReactNode } from 'react';

import { createThemedStyles, MIN_TOUCH_TARGET, radii, shadows } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'surface' | 'plain';
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  iconSize = 20,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableSurface
      aria-label={label}
      {...pressableProps}
      style={[styles.button, variant === 'surface' && styles.surface, style]}
    >
      <Icon name={icon} size={iconSize} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.control,
  },
}));
