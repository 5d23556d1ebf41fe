import { useQuery } from '@tanstack/react-query';

import type { Lesson } from '@/api/types';
import { useApiClient } from '@/api/useApiClient';

export function useLessons(): { lessons: Lesson[] | undefined } {
  const apiClient = useApiClient();
  const { data: lessons } = useQuery({
    queryKey: ['lessons'],
    queryFn: async () => (await apiClient.get<Lesson[]>('/lessons')).data,
  });
  return { lessons };
}
