import { useCallback, useEffect, useRef, useState } from 'react';

import { subscribeToForeground } from '@/device/foreground';
import { useAppDispatch } from '@/store/hooks';

import { noteChanged } from '../actions';
import type { SavedWord } from '../savedWord';

const SAVE_DEBOUNCE_MS = 500;

interface NoteDraft {
  text: string;
  changeText: (text: string) => void;
}

/** Saves the note at a pause in typing, when the app leaves the foreground and on unmount. */
export function useNoteDraft({ lemmaId, note }: SavedWord): NoteDraft {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<string | null>(null);
  // The unmount cleanup needs text that may not have been rendered yet.
  const unsavedTextRef = useRef<string>(null);

  const saveDraft = useCallback(() => {
    if (unsavedTextRef.current === null) return;
    dispatch(noteChanged({ lemmaId, note: unsavedTextRef.current }));
    unsavedTextRef.current = null;
    setDraft(null);
  }, [dispatch, lemmaId]);

  useEffect(() => {
    if (draft === null) return;
    const timeout = setTimeout(saveDraft, SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [draft, saveDraft]);

  useEffect(() => {
    const unsubscribe = subscribeToForeground(saveDraft);
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, [saveDraft]);

  function changeText(text: string): void {
    unsavedTextRef.current = text;
    setDraft(text);
  }

  return { text: draft ?? note, changeText };
}
