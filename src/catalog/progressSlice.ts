import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { localDataDeleted } from '@/store/actions';

const resumePointSchema = z.object({
  lessonId: z.string(),
  lineIndex: z.number(),
  lineCount: z.number(),
  /** Playback resumes by time, since a new transcriptVersion can renumber the lines. */
  startMs: z.number(),
});

export const progressSchema = z.object({
  /** One for each lesson in progress, the most recently played first. */
  resumePoints: z.array(resumePointSchema),
  completedLessonIds: z.array(z.string()),
});

export type Progress = z.infer<typeof progressSchema>;
type ResumePoint = z.infer<typeof resumePointSchema>;

const initialState: Progress = { resumePoints: [], completedLessonIds: [] };

function omitLesson(resumePoints: ResumePoint[], lessonId: string): ResumePoint[] {
  return resumePoints.filter((resumePoint) => resumePoint.lessonId !== lessonId);
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    lineReached(state, { payload: resumePoint }: PayloadAction<ResumePoint>) {
      state.resumePoints = [resumePoint, ...omitLesson(state.resumePoints, resumePoint.lessonId)];
    },
    lessonCompleted(state, { payload: lessonId }: PayloadAction<string>) {
      state.resumePoints = omitLesson(state.resumePoints, lessonId);
      if (!state.completedLessonIds.includes(lessonId)) state.completedLessonIds.push(lessonId);
    },
  },
  extraReducers: (builder) => builder.addCase(localDataDeleted, () => initialState),
  selectors: {
    selectIsLessonCompleted: (state, lessonId: string) =>
      state.completedLessonIds.includes(lessonId),
    selectResumePoint: (state, lessonId: string) =>
      state.resumePoints.find((resumePoint) => resumePoint.lessonId === lessonId),
    selectLatestResumePoint: (state, lessons: { id: string }[]) =>
      state.resumePoints.find(({ lessonId }) => lessons.some(({ id }) => id === lessonId)),
  },
});

export const { lessonCompleted, lineReached } = progressSlice.actions;
export const { selectIsLessonCompleted, selectLatestResumePoint, selectResumePoint } =
  progressSlice.selectors;
