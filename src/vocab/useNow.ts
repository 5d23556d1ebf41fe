import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/device/foreground';
import { useAppStore } from '@/store/hooks';

import { selectWordsByLemmaId } from './selectors';

const TICK_INTERVAL_MS = 15_000;

/** The time against which due dates are compared. */
export function useNow(): Date {
  const store = useAppStore();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  useEffect(
    () =>
      subscribeToForeground((isForeground) => {
        if (isForeground) setNow(new Date());
      }),
    [],
  );

  // A word saved or returned to review since the last tick has a dueAt later than that tick.
  useEffect(() => {
    let previousWords = selectWordsByLemmaId(store.getState());
    return store.subscribe(() => {
      const words = selectWordsByLemmaId(store.getState());
      if (words !== previousWords) setNow(new Date());
      previousWords = words;
    });
  }, [store]);

  return now;
}
