import axios, { AxiosError } from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import type { Lesson, Transcript } from '@/api/types';

import { buildTranscript } from './factories';

interface FakeServer {
  /** Add or replace handlers here. `http.history` lists the requests. */
  http: AxiosMockAdapter;
  lessons: Lesson[];
  /** A listed lesson with no entry here is served `buildTranscript(lesson)`. */
  transcripts: Transcript[];
}

export const TRANSCRIPT_PATH_PATTERN = /^\/lessons\/([^/]+)\/transcript$/;

export function startFakeServer(
  content: Omit<FakeServer, 'http'>,
  connectivity: { isOnline: boolean },
): FakeServer {
  const server = { ...content, http: new AxiosMockAdapter(axios) };
  const mockAdapter = server.http.adapter();
  axios.defaults.adapter = (config) =>
    connectivity.isOnline
      ? mockAdapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

  server.http.onGet('/lessons').reply(() => [200, server.lessons]);
  server.http.onGet(TRANSCRIPT_PATH_PATTERN).reply(({ url = '' }) => {
    const lessonId = TRANSCRIPT_PATH_PATTERN.exec(url)?.[1];
    const lesson = server.lessons.find(({ id }) => id === lessonId);
    if (!lesson) return [404, { code: 'not_found', message: 'Not found.' }];
    const transcript = server.transcripts.find((candidate) => candidate.lessonId === lessonId);
    return [200, transcript ?? buildTranscript(lesson)];
  });
  return server;
}
