import type { IconName } from '@/components/Icon';
import { useShowToast } from '@/components/Toast';
import { playLightHaptic } from '@/device/haptics';
import { useAppDispatch } from '@/store/hooks';

import { wordMarkedKnown, wordReturnedToReview } from './actions';
import type { SavedWord } from './savedWord';

export interface KnownToggle {
  label: string;
  icon: IconName;
  toggleKnown: () => void;
}

/** "Mark known" or "Return to review", whichever applies to `word`. */
export function useKnownToggle({ lemmaId, status }: SavedWord): KnownToggle {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function markKnown(): void {
    dispatch(wordMarkedKnown({ lemmaId }));
    playLightHaptic();
    showToast('Marked as known');
  }

  function returnToReview(): void {
    dispatch(wordReturnedToReview({ lemmaId, dueAt: new Date().toISOString() }));
    playLightHaptic();
    showToast('Returned to review');
  }

  return status === 'known'
    ? { label: 'Return to review', icon: 'refresh', toggleKnown: returnToReview }
    : { label: 'Mark known', icon: 'checkmark-circle-outline', toggleKnown: markKnown };
}
