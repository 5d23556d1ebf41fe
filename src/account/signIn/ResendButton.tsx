import { type ReactNode, useSyncExternalStore } from 'react';

import { Button } from '@/components/Button';

const TICK_INTERVAL_MS = 250;

interface ResendButtonProps {
  resendAtMs: number;
  isBusy: boolean;
  onPress: () => void;
}

// Compares with the clock, because timers stop while the learner is in a mail app.
function getRemainingSec(resendAtMs: number): number {
  return Math.max(0, Math.ceil((resendAtMs - Date.now()) / 1000));
}

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function ResendButton({ resendAtMs, isBusy, onPress }: ResendButtonProps): ReactNode {
  const remainingSec = useSyncExternalStore(subscribeToClock, () => getRemainingSec(resendAtMs));
  return (
    <Button
      label={remainingSec > 0 ? `Resend in ${remainingSec} s` : 'Resend code'}
      variant="plain"
      isBusy={isBusy}
      disabled={remainingSec > 0}
      onPress={onPress}
    />
  );
}
