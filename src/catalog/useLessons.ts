import { useQuery } from '@tanstack/react-query';

import type { Lesson } from '@/api/types';
import { useApiClient } from '@/api/useApiClient';
import { useDependencies } from '@/dependencies';

import { readCachedCatalog, writeCachedCatalog } from './cache/cacheFiles';
import { catalogSchema } from './cache/schemas';

export const LESSONS_QUERY_KEY = ['lessons'];

const DEFAULT_MAX_AGE_MS = 60_000;

interface CatalogState {
  /** The latest valid reply, or else the cached catalog. */
  lessons: Lesson[] | undefined;
  /** The status of the latest refresh. `lessons` can be defined in each. */
  refreshStatus: 'loading' | 'succeeded' | 'failed';
  /** Never rejects. */
  refreshLessons: () => Promise<unknown>;
}

/** Refreshes on foreground, on reconnect, and on mount if the last reply is older than `maxAgeMs`. */
export function useLessons({ maxAgeMs = DEFAULT_MAX_AGE_MS } = {}): CatalogState {
  const apiClient = useApiClient();
  const { files } = useDependencies();

  const cacheQuery = useQuery({
    queryKey: ['cachedLessons'],
    queryFn: () => readCachedCatalog(files),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const serverQuery = useQuery({
    queryKey: LESSONS_QUERY_KEY,
    async queryFn({ signal }) {
      const lessons = catalogSchema.parse((await apiClient.get('/lessons', { signal })).data);
      await writeCachedCatalog(files, lessons);
      return lessons;
    },
    networkMode: 'offlineFirst',
    staleTime: maxAgeMs,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });

  const settledStatus = serverQuery.isSuccess ? 'succeeded' : 'failed';
  return {
    lessons: serverQuery.data ?? cacheQuery.data ?? undefined,
    refreshStatus: serverQuery.isFetching || cacheQuery.isPending ? 'loading' : settledStatus,
    refreshLessons: () => serverQuery.refetch(),
  };
}
