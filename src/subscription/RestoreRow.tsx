import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useShowToast } from '@/components/Toast';
import { useColors } from '@/theme';

import { useIsBillingBusy, useRestore } from './usePurchases';

export function RestoreRow(): ReactNode {
  const colors = useColors();
  const showToast = useShowToast();
  const restore = useRestore(({ message }) => showToast(message));
  const isBusy = useIsBillingBusy();
  return (
    <ListRow
      icon="refresh-outline"
      label="Restore purchases"
      disabled={isBusy}
      onPress={() => restore.mutate()}
    >
      {restore.isPending && <ActivityIndicator color={colors.text} />}
    </ListRow>
  );
}
