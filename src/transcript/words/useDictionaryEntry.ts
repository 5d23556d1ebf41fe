import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { DictionaryEntry } from '@/api/types';
import { useApiClient } from '@/api/useApiClient';

// A captive portal answers with status 200 and HTML.
const entrySchema: z.ZodType<DictionaryEntry> = z.object({
  lemmaId: z.string(),
  senses: z.array(z.object({ pos: z.string(), meaning: z.string() })),
  classifiers: z.array(z.string()),
  examples: z.array(
    z.object({
      lessonId: z.string(),
      lessonTitle: z.string(),
      thai: z.string(),
      romanisation: z.string(),
      english: z.string(),
    }),
  ),
  credit: z.string(),
});

/** Requests nothing until `refetch` is called, so a tapped word stays on the device. */
export function useDictionaryEntry(lemmaId: string): UseQueryResult<DictionaryEntry> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['dictionary', lemmaId],
    queryFn: async () =>
      entrySchema.parse((await apiClient.get('/dictionary', { params: { lemmaId } })).data),
    enabled: false,
    // Fails at once when offline; the default waits for a connection.
    networkMode: 'always',
    // A reopened sheet starts without the entry or its error.
    gcTime: 0,
  });
}
