import type { Lemma } from '@/api/types';
import { listSenses, type Sense } from '@/vocab/listSenses';

/** The lemma's senses, with the one at `meaningIndex` first. */
export function orderSenses(lemma: Lemma, meaningIndex: number): Sense[] {
  const senses = listSenses(lemma);
  const fittingSenses = senses.splice(meaningIndex, 1);
  return [...fittingSenses, ...senses];
}

export function groupSensesByPos(senses: Sense[]): { pos: string; meanings: string[] }[] {
  const partsOfSpeech = new Set(senses.map((sense) => sense.pos));
  return Array.from(partsOfSpeech, (pos) => ({
    pos,
    meanings: senses.filter((sense) => sense.pos === pos).map((sense) => sense.meaning),
  }));
}
