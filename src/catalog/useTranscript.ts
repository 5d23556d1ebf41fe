import { useQuery, useQueryClient } from '@tanstack/react-query';

import { hasApiErrorCode } from '@/api/apiErrors';
import type { Lesson, Transcript } from '@/api/types';
import { useApiClient } from '@/api/useApiClient';
import { withTimeout } from '@/api/withTimeout';
import { useDependencies } from '@/dependencies';

import { readCachedTranscript, writeCachedTranscript } from './cache/cacheFiles';
import { transcriptSchema } from './cache/schemas';
import { getLemmaIdsQueryKey } from './useSavedPercent';

/** After this, an outdated cached transcript is shown, and the download only updates the cache. */
const UPDATE_TIMEOUT_MS = 1500;

type TranscriptState =
  | { status: 'loading' }
  | { status: 'ready'; transcript: Transcript }
  | { status: 'withdrawn' }
  | { status: 'unreachable'; retry: () => void };

export function useTranscript(lesson: Lesson): TranscriptState {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { files } = useDependencies();

  async function downloadTranscript(minVersion: number): Promise<Transcript> {
    const response = await apiClient.get(`/lessons/${lesson.id}/transcript`);
    const transcript = transcriptSchema.parse(response.data);
    const { lessonId, transcriptVersion } = transcript;
    if (lessonId !== lesson.id || transcriptVersion < minVersion) {
      throw new Error(
        `unexpected reply: lessonId=${lessonId}, transcriptVersion=${transcriptVersion}`,
      );
    }
    await writeCachedTranscript(files, transcript);
    void queryClient.invalidateQueries({ queryKey: getLemmaIdsQueryKey(lesson.id) });
    return transcript;
  }

  async function loadTranscript(): Promise<Transcript> {
    const cachedTranscript = await readCachedTranscript(files, lesson.id);
    if (!cachedTranscript) return downloadTranscript(0);
    if (cachedTranscript.transcriptVersion >= lesson.transcriptVersion) return cachedTranscript;
    const download = downloadTranscript(cachedTranscript.transcriptVersion + 1);
    return withTimeout(download, UPDATE_TIMEOUT_MS).catch(() => cachedTranscript);
  }

  const query = useQuery({
    queryKey: ['transcript', lesson.id, lesson.transcriptVersion],
    queryFn: loadTranscript,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    // Each opening reads the file again, so that an outdated transcript is not reused from memory.
    gcTime: 0,
  });
  if (query.data) return { status: 'ready', transcript: query.data };
  if (query.isPending) return { status: 'loading' };
  if (hasApiErrorCode(query.error, 'not_found')) return { status: 'withdrawn' };
  return { status: 'unreachable', retry: () => void query.refetch() };
}
