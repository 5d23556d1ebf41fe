import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { KnownToggle } from '../useKnownToggle';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { createThemedStyles, spacing } from '@/theme';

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
  knownToggle: KnownToggle;
  onDelete: () => void;
  closeRow: () => void;
}

/** Hidden from screen readers, which get the same actions from the row. */
export function SwipeActions({ knownToggle, onDelete, closeRow }: SwipeActionsProps): ReactNode {
  const styles = useStyles();

  function runAction(action: () => void): void {
    closeRow();
    action();
  }

  return (
    <View aria-hidden style={styles.actions}>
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
  actions: { flexDirection: 'row' },
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
}));
