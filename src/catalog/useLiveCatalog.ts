import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openReconnectingSocket } from '@/api/reconnectingSocket';
import { useDependencies } from '@/dependencies';
import { useIsOnline } from '@/device/connectivity';
import { useIsForeground } from '@/device/foreground';

import { LESSONS_QUERY_KEY } from './useLessons';

/** A bulk edit sends one message for each lesson. */
const REFRESH_DEBOUNCE_MS = 500;

/** Refreshes the catalog whenever the server reports a change, while the app is in the foreground. */
export function useLiveCatalog(): void {
  const { apiUrl } = useDependencies();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    let refreshTimeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefresh(): void {
      clearTimeout(refreshTimeout);
      refreshTimeout = setTimeout(
        () => void queryClient.invalidateQueries({ queryKey: LESSONS_QUERY_KEY }),
        REFRESH_DEBOUNCE_MS,
      );
    }

    const closeSocket = openReconnectingSocket(`${apiUrl.replace(/^http/, 'ws')}/ws/catalog`, {
      // The server does not replay the messages that it sent while the socket was closed.
      onOpen: scheduleRefresh,
      onMessage: scheduleRefresh,
    });
    return () => {
      clearTimeout(refreshTimeout);
      closeSocket();
    };
  }, [apiUrl, isForeground, isOnline, queryClient]);
}
