import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii, READABLE_WIDTH, shadows, spacing } from '@/theme';

import { AppText } from './AppText';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

type ShowToast = (message: string) => void;

const MessageContext = createContext<string | undefined>(undefined);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{ message: string }>();

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timeout = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <MessageContext value={toast?.message}>{children}</MessageContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

/**
 * Draws the current toast at the bottom of its parent. Each screen has its own outlet, so a toast
 * stays clear of the tab bar, a footer and the video player.
 */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const message = use(MessageContext);
  const isFocused = useIsFocused();
  if (message === undefined || !isFocused) return null;
  return (
    <View style={styles.outlet}>
      <Animated.View entering={FadeIn.duration(durationsMs.transition)} style={styles.toast}>
        <AppText role="alert" variant="bodyStrong" color="onPrimary" align="center">
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outlet: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    left: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.primary,
    borderRadius: radii.button,
    boxShadow: shadows.card,
  },
}));
