import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function LessonScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Lesson" />
    </Screen>
  );
}
