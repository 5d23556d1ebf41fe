import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

interface StorageStatus {
  hasFailedWrite: boolean;
  /** The small slices whose stored value could not be read, migrated or validated. */
  unreadableSliceKeys: string[];
}

const initialState: StorageStatus = { hasFailedWrite: false, unreadableSliceKeys: [] };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    writeFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasFailedWrite = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REHYDRATE, (state, action: RehydrateAction) => {
      if (action.err) state.unreadableSliceKeys.push(action.key);
    }),
});

export const { writeFailureChanged } = storageStatusSlice.actions;
