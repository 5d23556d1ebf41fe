import type { ReactNode } from 'react';

import { groupSensesByPos, type Sense } from './senses';
import { AppText } from '@/components/AppText';

interface SenseListProps {
  senses: Sense[];
  scale: number;
}

/** One paragraph for each part of speech. */
export function SenseList({ senses, scale }: SenseListProps): ReactNode {
  return groupSensesByPos(senses).map(({ pos, meanings }) => (
    <AppText key={pos} color="textSecondary" scale={scale}>
      <AppText variant="bodyStrong" color="textMuted" scale={scale}>
        {pos}
      </AppText>
      {` · ${meanings.join('; ')}`}
    </AppText>
  ));
}
