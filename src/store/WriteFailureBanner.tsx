import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useShowToast } from '@/components/Toast';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { AppThunk, RootState } from './createAppStore';
import { useAppDispatch, useAppSelector } from './hooks';

function selectHasFailedWrite(state: RootState): boolean {
  return state.storageStatus.hasFailedWrite;
}

function retryFailedWrites(): AppThunk {
  return (_dispatch, _getState, { writer }) => writer.retryFailedWrites();
}

/** Reports the first of a series of failed writes on whichever screen is open. */
export function useWriteFailureToast(): void {
  const hasFailedWrite = useAppSelector(selectHasFailedWrite);
  const showToast = useShowToast();
  useEffect(() => {
    if (hasFailedWrite) showToast('Couldn’t save your changes. Free up some space on this device.');
  }, [hasFailedWrite, showToast]);
}

/** Visible until every failed write has succeeded. */
export function WriteFailureBanner(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasFailedWrite = useAppSelector(selectHasFailedWrite);
  if (!hasFailedWrite) return null;
  return (
    <View style={styles.banner}>
      <Icon name="warning-outline" color="danger" />
      <AppText variant="caption" style={styles.message}>
        Your latest changes are not saved yet. Free up some space before you close Siang.
      </AppText>
      <Button label="Retry" variant="plain" onPress={() => dispatch(retryFailedWrites())} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.button,
  },
  message: { flex: 1 },
}));
