import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { useDependencies } from '@/dependencies';
import { subscribeToForeground } from '@/device/foreground';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A retry would extend the 10 s timeout. Queries run again on reconnect and on foreground.
      queries: { retry: false },
      // Offline, a purchase or sign-in must fail at once and not run later, on reconnect.
      mutations: { networkMode: 'always' },
    },
  });
}

export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  const { connectivity } = useDependencies();
  const [queryClient] = useState(createQueryClient);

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
