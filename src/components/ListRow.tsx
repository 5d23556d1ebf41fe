import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** The row acts at once and opens nothing, so it has no chevron. */
  isImmediate?: boolean;
  disabled?: boolean;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** A control at the end of the row. It replaces a pressable row's chevron. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  label,
  description,
  isDestructive = false,
  isImmediate = false,
  disabled,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const labelColor = isDestructive ? 'danger' : 'text';
  const hasChevron = onPress && !isDestructive && !isImmediate && !children;
  const content = (
    <>
      <Icon name={icon} color={labelColor} />
      <View style={styles.text}>
        <AppText color={labelColor}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableSurface
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
