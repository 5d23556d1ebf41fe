import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  isEmphasised?: boolean;
}

export function Badge({ label, isEmphasised = false }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isEmphasised && styles.emphasised]}>
      <AppText variant="badge" color={isEmphasised ? 'onPrimary' : 'textSecondary'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.tint,
    borderRadius: radii.pill,
  },
  emphasised: { backgroundColor: colors.primary },
}));
