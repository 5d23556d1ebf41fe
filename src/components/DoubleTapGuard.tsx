import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Android's double-tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches just after mounting, so that the second tap of a double tap cannot press a control
 * that the first tap put under the finger.
 */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  // Without collapsable, the end of the timeout could flatten the View and reparent its children.
  return <View {...viewProps} collapsable={false} style={[style, isBlocking && styles.blocking]} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'box-only' } });
