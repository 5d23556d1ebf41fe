import type { Lemma } from '@/api/types';
import { listSenses, type Sense } from '@/vocab/listSenses';

/** The lemma's senses, with the one at `meaningIndex` first. */
export function orderSenses(lemma: Lemma, meaningIndex: number): Sense[] {
  const senses = listSenses(lemma);
  const fittingSenses = senses.splice(meaningIndex, 1);
  return [...fittingSenses, ...senses];
}
