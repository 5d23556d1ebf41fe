import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/dependencies';
import { useAppSelector } from '@/store/hooks';
import { selectWordsByLemmaId } from '@/vocab/selectors';

import { readCachedLemmaIds } from './cache/cacheFiles';
import { getSavedPercent } from './lessonFacts';

export function getLemmaIdsQueryKey(lessonId: string): string[] {
  return ['cachedLemmaIds', lessonId];
}

/** The percentage of the lesson's lemmas that are saved. It is 0 for a lesson that is not cached. */
export function useSavedPercent(lessonId: string): number {
  const { files } = useDependencies();
  const { data: lemmaIds } = useQuery({
    queryKey: getLemmaIdsQueryKey(lessonId),
    queryFn: () => readCachedLemmaIds(files, lessonId),
    // A cache miss leaves `data` undefined, so it does not render the card again.
    select: (cachedLemmaIds) => cachedLemmaIds ?? undefined,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return useAppSelector((state) => getSavedPercent(lemmaIds ?? [], selectWordsByLemmaId(state)));
}
