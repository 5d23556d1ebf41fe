import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface DialogProps {
  title: string;
  message: string;
  /** Called for Android Back and for VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Fields and buttons. */
  children: ReactNode;
}

/** A modal dialog, open for as long as it is mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top, spacing.xl),
    paddingRight: Math.max(insets.right, spacing.xl),
    paddingBottom: Math.max(insets.bottom, spacing.xl),
    paddingLeft: Math.max(insets.left, spacing.xl),
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding]}
        >
          <Card collapsable={false} onAccessibilityEscape={onDismiss} style={styles.card}>
            <AppText role="heading" variant="sectionTitle">
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 400, padding: spacing.xl },
  message: { marginBottom: spacing.xs },
}));
