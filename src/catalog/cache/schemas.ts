// These validate both replies and cache files. z.object drops the fields that a newer server adds.
import { z } from 'zod';

import type { Lemma, Lesson, Token, Transcript, TranscriptLine } from '@/api/types';
import { TONES } from '@/pronunciation/tones';

import { LEVELS } from '../levels';

// A lesson ID is used as a file name and in a URL path.
const lessonIdSchema = z.string().regex(/^[\w-]+$/);

const lessonSchema = z.object({
  id: lessonIdSchema,
  videoId: z.string(),
  title: z.string(),
  topic: z.string(),
  level: z.string(),
  seriesId: z.string().nullable(),
  part: z.number().nullable(),
  partCount: z.number().nullable(),
  durationSec: z.number(),
  isPreview: z.boolean(),
  transcriptVersion: z.number(),
  coverUrl: z.string().nullable(),
  coverWord: z.string(),
  creatorName: z.string(),
  creatorUrl: z.string(),
});

/** Omits the lessons of a level that this version of the app does not know. */
export const catalogSchema: z.ZodType<Lesson[]> = z.array(lessonSchema).transform((lessons) =>
  lessons.flatMap((lesson) => {
    const level = LEVELS.find((knownLevel) => knownLevel === lesson.level);
    return level ? [{ ...lesson, level }] : [];
  }),
);

const tokenSchema: z.ZodType<Token> = z.object({
  text: z.string(),
  lemmaId: z.string().nullable(),
  startChar: z.number(),
  endChar: z.number(),
  meaningIndex: z.number(),
});

const lineSchema: z.ZodType<TranscriptLine> = z.object({
  lessonId: z.string(),
  index: z.number(),
  startMs: z.number(),
  endMs: z.number(),
  thai: z.string(),
  romanisation: z.string(),
  english: z.string(),
  tokens: z.array(tokenSchema),
});

const lemmaSchema: z.ZodType<Lemma> = z.object({
  id: z.string(),
  thai: z.string(),
  romanisation: z.string(),
  tones: z.array(z.enum(TONES)),
  pos: z.string(),
  meanings: z.array(z.string()),
  meaningPos: z.array(z.string()),
});

export const transcriptSchema: z.ZodType<Transcript> = z.object({
  lessonId: lessonIdSchema,
  transcriptVersion: z.number(),
  // Playback requires a current line.
  lines: z.array(lineSchema).min(1),
  lemmas: z.array(lemmaSchema),
});

export const lemmaIdsSchema = z.array(z.string());
