import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { createThemedStyles, spacing } from '@/theme';

import type { KnownToggle } from '../useKnownToggle';

interface SwipeActionProps {
  label: string;
  icon: IconName;
  variant: 'primary' | 'danger';
  onPress: () => void;
}

function SwipeAction({ label, icon, variant, onPress }: SwipeActionProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableSurface aria-label={label} onPress={onPress} style={[styles.action, styles[variant]]}>
      <Icon name={icon} size={22} color="onPrimary" />
      <AppText variant="badge" color="onPrimary" align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}

interface SwipeActionsProps {
  isRevealed: boolean;
  knownToggle: KnownToggle;
  onDelete: () => void;
  closeRow: () => void;
}

export function SwipeActions({
  isRevealed,
  knownToggle,
  onDelete,
  closeRow,
}: SwipeActionsProps): ReactNode {
  const styles = useStyles();

  function runAction(action: () => void): void {
    closeRow();
    action();
  }

  // Swipeable measures this width when a drag starts, before the buttons are mounted.
  if (!isRevealed) return <View style={styles.actions} />;
  return (
    <View style={styles.actions}>
      <SwipeAction
        label={knownToggle.label}
        icon={knownToggle.icon}
        variant="primary"
        onPress={() => runAction(knownToggle.toggleKnown)}
      />
      <SwipeAction
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={() => runAction(onDelete)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { width: 168, flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
}));
