import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function LessonsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Lessons" />
    </Screen>
  );
}
