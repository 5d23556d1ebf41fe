import type { DictionaryEntry, Lemma } from '@/api/types';

export type Sense = DictionaryEntry['senses'][number];

/** In dictionary order. */
export function listSenses(lemma: Lemma): Sense[] {
  return lemma.meanings.map((meaning, index) => ({
    pos: lemma.meaningPos[index] ?? lemma.pos,
    meaning,
  }));
}
