import { configureStore } from '@reduxjs/toolkit';
import { createContext, type ReactNode, useState } from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  createStoreHook,
  Provider,
  type ReactReduxContextValue,
} from 'react-redux';

import { useSetting } from '@/settings/useSetting';

import { transcriptSlice, type TranscriptViewState } from './transcriptSlice';

const TranscriptStoreContext = createContext<ReactReduxContextValue | null>(null);

function createTranscriptStore(isFocusOn: boolean) {
  return configureStore({
    reducer: transcriptSlice.reducer,
    preloadedState: { ...transcriptSlice.getInitialState(), isFocusOn },
  });
}

/** A store, so that each row and word subscribes to its own state and renders only for it. */
export function TranscriptStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const focusDefault = useSetting('focusDefault');
  const [store] = useState(() => createTranscriptStore(focusDefault));
  return (
    <Provider context={TranscriptStoreContext} store={store}>
      {children}
    </Provider>
  );
}

export const useTranscriptDispatch = createDispatchHook(TranscriptStoreContext);
export const useTranscriptSelector =
  createSelectorHook(TranscriptStoreContext).withTypes<TranscriptViewState>();
export const useTranscriptStore =
  createStoreHook(TranscriptStoreContext).withTypes<ReturnType<typeof createTranscriptStore>>();
