import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
}));
