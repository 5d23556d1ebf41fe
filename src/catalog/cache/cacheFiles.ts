// The cache is in files because AsyncStorage on Android has a size limit, which saved words need.
// Its content can be downloaded again, so a failed read is a cache miss and a failed write is ignored.
import type { z } from 'zod';

import type { Lesson, Transcript } from '@/api/types';
import type { Files } from '@/device/files';

import { catalogSchema, lemmaIdsSchema, transcriptSchema } from './schemas';

const FORMAT_VERSION = 1;
const CACHE_DIRECTORY = `catalog/v${FORMAT_VERSION}`;
const CATALOG_PATH = `${CACHE_DIRECTORY}/lessons.json`;
const TRANSCRIPT_DIRECTORY = `${CACHE_DIRECTORY}/transcripts`;
/** Each transcript's lemma IDs, so that a lesson card does not parse the transcript. */
const LEMMA_ID_DIRECTORY = `${CACHE_DIRECTORY}/lemma-ids`;

function getFileName(lessonId: string): string {
  return `${lessonId}.json`;
}

async function readJson<Value>(
  files: Files,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await files.readText(path);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

async function deleteUnlistedFiles(
  files: Files,
  directory: string,
  lessons: Lesson[],
): Promise<void> {
  const listedFileNames = new Set(lessons.map((lesson) => getFileName(lesson.id)));
  for (const fileName of await files.listDirectory(directory)) {
    if (!listedFileNames.has(fileName)) await files.deleteFile(`${directory}/${fileName}`);
  }
}

export function readCachedCatalog(files: Files): Promise<Lesson[] | null> {
  return readJson(files, CATALOG_PATH, catalogSchema);
}

export function readCachedTranscript(files: Files, lessonId: string): Promise<Transcript | null> {
  return readJson(files, `${TRANSCRIPT_DIRECTORY}/${getFileName(lessonId)}`, transcriptSchema);
}

export function readCachedLemmaIds(files: Files, lessonId: string): Promise<string[] | null> {
  return readJson(files, `${LEMMA_ID_DIRECTORY}/${getFileName(lessonId)}`, lemmaIdsSchema);
}

/** Also deletes the files of the lessons that `lessons` no longer lists. */
export async function writeCachedCatalog(files: Files, lessons: Lesson[]): Promise<void> {
  await Promise.allSettled([
    files.writeText(CATALOG_PATH, [JSON.stringify(lessons)]),
    deleteUnlistedFiles(files, TRANSCRIPT_DIRECTORY, lessons),
    deleteUnlistedFiles(files, LEMMA_ID_DIRECTORY, lessons),
  ]);
}

export async function writeCachedTranscript(files: Files, transcript: Transcript): Promise<void> {
  const fileName = getFileName(transcript.lessonId);
  const lemmaIds = transcript.lemmas.map((lemma) => lemma.id);
  await Promise.allSettled([
    files.writeText(`${LEMMA_ID_DIRECTORY}/${fileName}`, [JSON.stringify(lemmaIds)]),
    files.writeText(`${TRANSCRIPT_DIRECTORY}/${fileName}`, [JSON.stringify(transcript)]),
  ]);
}
