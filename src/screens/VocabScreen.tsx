import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function VocabScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Vocab" />
    </Screen>
  );
}
