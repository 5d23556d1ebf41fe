import type { Lesson } from '@/api/types';

/** Rounds to 0 only if no lemma is saved, and to 100 only if all are. */
export function getSavedPercent(
  lemmaIds: string[],
  savedLemmaIds: Pick<ReadonlySet<string>, 'has'>,
): number {
  const savedCount = lemmaIds.filter((lemmaId) => savedLemmaIds.has(lemmaId)).length;
  if (savedCount === 0) return 0;
  return Math.max(1, Math.floor((100 * savedCount) / lemmaIds.length));
}

export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.max(1, Math.round(durationSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** A card's caption, such as ["4 min", "Part 2 of 5", "31% your words"]. */
export function listLessonFacts(
  { durationSec, part, partCount }: Lesson,
  savedPercent: number,
): string[] {
  const facts = [formatDuration(durationSec)];
  if (part !== null && partCount !== null) facts.push(`Part ${part} of ${partCount}`);
  if (savedPercent > 0) facts.push(`${savedPercent}% your words`);
  return facts;
}
