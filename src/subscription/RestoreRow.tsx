import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsBillingBusy, useRestore } from './usePurchases';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/theme';

export function RestoreRow(): ReactNode {
  const colors = useColors();
  const restore = useRestore();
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
