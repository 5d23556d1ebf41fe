import { combineReducers } from '@reduxjs/toolkit';

import { accountSlice, accountStateSchema } from '@/account/accountSlice';
import { progressSchema, progressSlice } from '@/catalog/progressSlice';
import { layoutSlice, layoutStateSchema } from '@/player/layout/layoutSlice';
import { settingsSchema, settingsSlice } from '@/settings/settingsSlice';
import { entitlementSchema } from '@/subscription/entitlement';
import { entitlementSlice } from '@/subscription/entitlementSlice';
import { reduceVocab } from '@/vocab/vocabSlice';

import { persistSlice, type SliceStorage } from './persistSlice';
import { storageStatusSlice } from './storageStatusSlice';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from it
export function createRootReducer(storage: SliceStorage) {
  return combineReducers({
    account: persistSlice(storage, {
      key: accountSlice.name,
      reducer: accountSlice.reducer,
      schema: accountStateSchema,
    }),
    entitlement: persistSlice(storage, {
      key: entitlementSlice.name,
      reducer: entitlementSlice.reducer,
      schema: entitlementSchema,
    }),
    progress: persistSlice(storage, {
      key: progressSlice.name,
      reducer: progressSlice.reducer,
      schema: progressSchema,
    }),
    layout: persistSlice(storage, {
      key: layoutSlice.name,
      reducer: layoutSlice.reducer,
      schema: layoutStateSchema,
    }),
    settings: persistSlice(storage, {
      key: settingsSlice.name,
      reducer: settingsSlice.reducer,
      schema: settingsSchema,
    }),
    storageStatus: storageStatusSlice.reducer,
    vocab: reduceVocab,
  });
}
