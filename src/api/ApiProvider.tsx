import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { useDependencies } from '@/dependencies';
import { subscribeToForeground } from '@/device/foreground';

export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  const { connectivity } = useDependencies();
  const [queryClient] = useState(
    // A retry would extend the 10 s timeout. Queries run again on reconnect and on foreground.
    () => new QueryClient({ defaultOptions: { queries: { retry: false } } }),
  );

  // Layout effects run before the effects in which descendants start their queries.
  useLayoutEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useLayoutEffect(
    () => subscribeToForeground((isForeground) => focusManager.setFocused(isForeground)),
    [],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
