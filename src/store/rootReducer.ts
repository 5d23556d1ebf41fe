import { combineReducers } from '@reduxjs/toolkit';

import { persistSlice, type SliceStorage } from './persistSlice';
import { storageStatusSlice } from './storageStatusSlice';
import { settingsSchema, settingsSlice } from '@/settings/settingsSlice';
import { reduceVocab } from '@/vocab/vocabSlice';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from it
export function createRootReducer(storage: SliceStorage) {
  return combineReducers({
    settings: persistSlice(storage, {
      key: settingsSlice.name,
      reducer: settingsSlice.reducer,
      schema: settingsSchema,
    }),
    storageStatus: storageStatusSlice.reducer,
    vocab: reduceVocab,
  });
}
