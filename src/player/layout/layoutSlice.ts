import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { localDataDeleted } from '@/store/actions';

import { type Layout, LAYOUTS } from './layoutRules';
import type { Posture } from './posture';

export const layoutStateSchema = z.object({
  hasBeenUnfolded: z.boolean(),
  hasSeenTabletopHint: z.boolean(),
  overridesByPosture: z.record(z.string(), z.enum(LAYOUTS)),
});

const initialState: z.infer<typeof layoutStateSchema> = {
  hasBeenUnfolded: false,
  hasSeenTabletopHint: false,
  overridesByPosture: {},
};

export const layoutSlice = createSlice({
  name: 'layout',
  initialState,
  reducers: {
    deviceUnfolded(state) {
      state.hasBeenUnfolded = true;
    },
    tabletopHintSeen(state) {
      state.hasSeenTabletopHint = true;
    },
    layoutChosen(state, action: PayloadAction<{ posture: Posture; layout: Layout }>) {
      state.overridesByPosture[action.payload.posture] = action.payload.layout;
      state.hasSeenTabletopHint ||= action.payload.posture.startsWith('unfolded');
    },
  },
  extraReducers: (builder) => builder.addCase(localDataDeleted, () => initialState),
});

export const { deviceUnfolded, layoutChosen, tabletopHintSeen } = layoutSlice.actions;
