import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';

interface ResultActionsProps {
  restartLabel: string;
  /** Without it, only Done is offered. */
  onRestart?: () => void;
}

/** The footer of a finished exercise. */
export function ResultActions({ restartLabel, onRestart }: ResultActionsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <DoubleTapGuard style={styles.actions}>
      {onRestart && (
        <Button
          label={restartLabel}
          variant="secondary"
          onPress={onRestart}
          style={styles.action}
        />
      )}
      <Button label="Done" onPress={() => navigation.goBack()} style={styles.action} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
