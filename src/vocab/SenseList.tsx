import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';

import type { Sense } from './listSenses';

interface SenseListProps {
  senses: Sense[];
  scale: number;
}

function groupSensesByPos(senses: Sense[]): { pos: string; meanings: string[] }[] {
  const partsOfSpeech = new Set(senses.map((sense) => sense.pos));
  return Array.from(partsOfSpeech, (pos) => ({
    pos,
    meanings: senses.filter((sense) => sense.pos === pos).map((sense) => sense.meaning),
  }));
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
