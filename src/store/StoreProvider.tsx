import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { type Persistor, persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { type AppDependencies, useDependencies } from '@/dependencies';
import { loadVocab } from '@/vocab/storage/loadVocab';

import { type AppStore, createAppStore } from './createAppStore';
import { useAppDispatch } from './hooks';
import { quarantineSlice } from './persistSlice';
import { SliceRecovery } from './SliceRecovery';
import { useWriteFailureToast } from './WriteFailureBanner';

interface StoreAttempt {
  index: number;
  persistor: Persistor;
  store: AppStore;
}

// redux-persist reads once per store, so each retry needs a new store.
function startStoreAttempt(dependencies: AppDependencies, index: number): StoreAttempt {
  const store = createAppStore(dependencies, AsyncStorage);
  return { index, persistor: persistStore(store), store };
}

function RehydratedApp({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadVocab()), [dispatch]);
  useWriteFailureToast();
  return children;
}

/** Renders `children` once the small slices are read. The vocabulary loads after that. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [{ index, persistor, store }, setAttempt] = useState(() =>
    startStoreAttempt(dependencies, 0),
  );
  const [areDefaultsAccepted, setAreDefaultsAccepted] = useState(false);

  function retryRead(): void {
    setAttempt(startStoreAttempt(dependencies, index + 1));
  }

  async function acceptDefaults(sliceKeys: string[]): Promise<void> {
    // A value that cannot be moved stays at its key, and its slice stays read-only.
    await Promise.allSettled(sliceKeys.map((key) => quarantineSlice(AsyncStorage, key)));
    setAreDefaultsAccepted(true);
    retryRead();
  }

  function renderContent(isRehydrated: boolean): ReactNode {
    if (!isRehydrated) return null;
    const { unreadableSliceKeys } = store.getState().storageStatus;
    if (unreadableSliceKeys.length === 0 || areDefaultsAccepted) {
      return <RehydratedApp>{children}</RehydratedApp>;
    }
    return (
      <SliceRecovery
        onRetry={retryRead}
        onContinue={() => void acceptDefaults(unreadableSliceKeys)}
      />
    );
  }

  return (
    <Provider key={index} store={store}>
      <PersistGate persistor={persistor}>{renderContent}</PersistGate>
    </Provider>
  );
}
