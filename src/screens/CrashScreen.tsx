import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FullScreenMessage } from '@/components/FullScreenMessage';

/** Replaces a screen that threw while rendering. */
export function CrashScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      message="Something went wrong. Your saved words are not affected."
    >
      {/* A reset mounts every route anew, which also resets this error boundary. */}
      <Button
        label="Back to lessons"
        onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
      />
    </FullScreenMessage>
  );
}
