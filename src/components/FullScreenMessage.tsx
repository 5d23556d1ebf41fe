import type { ComponentProps, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

import { EmptyState } from './EmptyState';

/** An EmptyState that fills the window, for failures outside the navigator. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState {...props} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
