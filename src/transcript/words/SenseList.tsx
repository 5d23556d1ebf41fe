import type { ReactNode } from 'react';

import { groupSensesByPos } from './senses';
import { AppText } from '@/components/AppText';
import type { Sense } from '@/vocab/listSenses';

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
