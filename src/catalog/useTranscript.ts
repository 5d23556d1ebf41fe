import { useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import type { Lesson, Transcript } from '@/api/types';
import { useApiClient } from '@/api/useApiClient';

export type TranscriptState =
  | { status: 'loading' }
  | { status: 'ready'; transcript: Transcript }
  | { status: 'withdrawn' }
  | { status: 'unreachable'; retry: () => void };

export function useTranscript(lesson: Lesson): TranscriptState {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: ['transcript', lesson.id],
    queryFn: async () => (await apiClient.get<Transcript>(`/lessons/${lesson.id}/transcript`)).data,
    staleTime: Infinity,
  });
  if (query.data) return { status: 'ready', transcript: query.data };
  if (query.isFetching) return { status: 'loading' };
  if (isAxiosError(query.error) && query.error.response?.status === 404) {
    return { status: 'withdrawn' };
  }
  return { status: 'unreachable', retry: () => void query.refetch() };
}
