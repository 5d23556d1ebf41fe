import { isAxiosError } from 'axios';
import { z } from 'zod';

import type { ApiError, ApiErrorCode } from './types';

// A newer server may send a code that ApiErrorCode lacks.
type ErrorBody = Record<keyof ApiError, string>;

const errorBodySchema: z.ZodType<ErrorBody> = z.object({ code: z.string(), message: z.string() });

/** Returns undefined unless the API itself replied, which a status code alone does not show. */
function parseApiError(error: unknown): ErrorBody | undefined {
  return isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : undefined;
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return parseApiError(error)?.code === code;
}

/** The API words its messages for the learner. */
export function describeApiError(error: unknown): string {
  return (
    parseApiError(error)?.message ??
    'Siang couldn’t be reached. Check your connection and try again.'
  );
}
