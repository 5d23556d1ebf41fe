import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ReviewScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Review" />
    </Screen>
  );
}
