// The benchmarks run this store in Node, so its slices and effects import no React Native module.
import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AppDependencies } from '@/dependencies';
import { addVocabEffects } from '@/vocab/storage/effects';
import { SnapshotRepository } from '@/vocab/storage/SnapshotRepository';
import { WordRepository } from '@/vocab/storage/WordRepository';

import type { KeyValueStorage } from './keyValueStorage';
import { createRetryingWriter, type RetryingWriter } from './retryingWriter';
import { createRootReducer } from './rootReducer';
import { writeFailureChanged } from './storageStatusSlice';

/** The extra argument of thunks and effects. */
interface StoreServices extends AppDependencies {
  snapshotRepository: SnapshotRepository;
  storage: KeyValueStorage;
  wordRepository: WordRepository;
  writer: RetryingWriter;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;

export function createAppStore(dependencies: AppDependencies, storage: KeyValueStorage): AppStore {
  const writer = createRetryingWriter((hasFailedWrite) =>
    store.dispatch(writeFailureChanged(hasFailedWrite)),
  );
  const services: StoreServices = {
    ...dependencies,
    snapshotRepository: new SnapshotRepository(dependencies.files),
    storage,
    wordRepository: new WordRepository(storage),
    writer,
  };
  const listener = createListenerMiddleware<RootState, AppDispatch, StoreServices>({
    extra: services,
  });
  addVocabEffects(listener.startListening);

  const store: AppStore = configureStore({
    reducer: createRootReducer({
      ...storage,
      setItem: async (key, value) => writer.startWrite(key, () => storage.setItem(key, value)),
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every saved word on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listener.middleware),
  });
  return store;
}
