import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { AppDependencies } from '@/dependencies';
import { settingsSlice } from '@/settings/settingsSlice';

function createRootReducer() {
  return combineReducers({
    settings: persistReducer(
      { key: settingsSlice.name, storage: AsyncStorage, timeout: 0 },
      settingsSlice.reducer,
    ),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, AppDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;

export function createAppStore(dependencies: AppDependencies): AppStore {
  return configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse every saved word on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
