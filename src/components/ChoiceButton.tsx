import type { ReactNode } from 'react';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

export const CHOICE_BUTTON_HEIGHT = 64;

/** One of several equally wide answers in a row. */
export function ChoiceButton({ style, ...pressableProps }: PressableSurfaceProps): ReactNode {
  const styles = useStyles();
  return <PressableSurface {...pressableProps} style={[styles.button, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: CHOICE_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    boxShadow: shadows.control,
  },
}));
