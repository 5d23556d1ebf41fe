import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** For shell commands that run in ROOT_DIRECTORY, whose own path may need quoting. */
export const PYTHON_COMMAND = 'server/.venv/bin/python';
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, PYTHON_COMMAND);

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres:///siang',
  REDIS_URL: 'redis://localhost:6379/0',
  API_PORT: '8000',
  EXPO_PORT: '8081',
  SMTP_PORT: '8025',
  SECRET_KEY: 'development-secret-key',
  ALLOWED_HOSTS: '*',
  SUPPORT_EMAIL: 'support@siang.example',
  DJANGO_SETTINGS_MODULE: 'development.settings',
  PYTHONUNBUFFERED: '1',
};

export type Environment = NodeJS.ProcessEnv & typeof DEFAULT_ENVIRONMENT;

/** Precedence, highest first: `overrides`, the process environment, `.env`, the defaults. */
export function loadEnvironment(overrides: Record<string, string> = {}): Environment {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const environment = { ...DEFAULT_ENVIRONMENT, ...process.env, ...overrides };
  return {
    ...environment,
    EMAIL_URL: `smtp://localhost:${environment.SMTP_PORT}`,
    EXPO_PUBLIC_API_PORT: environment.API_PORT,
    PYTHONPATH: ['server', 'dev/server']
      .map((directory) => path.join(ROOT_DIRECTORY, directory))
      .join(path.delimiter),
  };
}
