import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { localDataDeleted } from '@/store/actions';

export const TEXT_SCALE_RANGE = { min: 0.85, max: 1.5, step: 0.05 };
export const DAILY_GOAL_RANGE = { min: 5, max: 100, step: 5 };

export const settingsSchema = z.object({
  textScale: z.number().min(TEXT_SCALE_RANGE.min).max(TEXT_SCALE_RANGE.max),
  focusDefault: z.boolean(),
  showRomanisation: z.boolean(),
  dailyGoal: z.int().min(DAILY_GOAL_RANGE.min).max(DAILY_GOAL_RANGE.max),
  playbackRate: z.literal([1, 0.75, 0.5]),
  practiceMode: z.enum(['continuous', 'pauseAfterLine', 'shadowing']),
  shadowingRepeatCount: z.literal([1, 2, 3]),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  textScale: 1,
  focusDefault: false,
  showRomanisation: true,
  dailyGoal: 20,
  playbackRate: 1,
  practiceMode: 'continuous',
  shadowingRepeatCount: 2,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(localDataDeleted, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;
