import path from 'node:path';

import { loadEnvironment, ROOT_DIRECTORY } from '../../dev/scripts/environment';

const E2E_REDIS_INDEX = 14;

export const ARTIFACTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts');
export const RUN_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'e2e');
export const MAIL_DIRECTORY = path.join(RUN_DIRECTORY, 'mail');

const developmentEnvironment = loadEnvironment();
const firstPort = Number(developmentEnvironment.E2E_PORT ?? 8100);

function replaceUrlPath(url: string, getPath: (currentPath: string) => string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = getPath(parsedUrl.pathname);
  return parsedUrl.href;
}

/** Own ports, database and Redis index, so that a run never touches `npm run dev`. */
export const e2eEnvironment = loadEnvironment({
  DATABASE_URL: replaceUrlPath(developmentEnvironment.DATABASE_URL, (name) => `${name}_e2e`),
  REDIS_URL: replaceUrlPath(developmentEnvironment.REDIS_URL, () => `/${E2E_REDIS_INDEX}`),
  API_PORT: String(firstPort),
  EXPO_PORT: String(firstPort + 1),
  SMTP_PORT: String(firstPort + 2),
  MEDIA_ROOT: path.join(RUN_DIRECTORY, 'media'),
  MAIL_DIRECTORY,
  EXPO_OFFLINE: '1',
});

export const API_URL = `http://127.0.0.1:${e2eEnvironment.API_PORT}`;
export const APP_URL = `http://127.0.0.1:${e2eEnvironment.EXPO_PORT}`;
