import { type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { createAppStore } from './createAppStore';
import { useDependencies } from '@/dependencies';

export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [store] = useState(() => createAppStore(dependencies));
  const [persistor] = useState(() => persistStore(store));
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
