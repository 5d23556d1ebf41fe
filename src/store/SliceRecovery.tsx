import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/Button';
import { FullScreenMessage } from '@/components/FullScreenMessage';

interface SliceRecoveryProps {
  onRetry: () => void;
  onContinue: () => void;
}

/** The first screen of a launch that could not read a small slice. */
export function SliceRecovery({ onRetry, onContinue }: SliceRecoveryProps): ReactNode {
  useEffect(() => void SplashScreen.hide(), []);
  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      message="Some of your settings or lesson progress couldn’t be read. Nothing has been changed."
    >
      <Button label="Retry" onPress={onRetry} />
      <Button label="Continue without them" variant="plain" onPress={onContinue} />
    </FullScreenMessage>
  );
}
