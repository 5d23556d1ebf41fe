// The parts of a state shown instead of the video. The pane is dark in both colour schemes.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme';
import { darkColors } from '@/theme/colors';

export const PANE_GRAPHIC_SIZE = 48;

interface PaneMessageProps {
  graphic?: ReactNode;
  title: string;
  description?: string;
  /** PaneButtons. */
  children: ReactNode;
}

/** Scrolls if large system text outgrows the pane. */
export function PaneMessage({
  graphic,
  title,
  description,
  children,
}: PaneMessageProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {graphic}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onVideo" align="center">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onVideoMuted" align="center">
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

export function PaneIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View style={styles.iconTile}>
      <Icon name={name} size={24} color="onVideo" />
    </View>
  );
}

interface PaneButtonProps {
  label: string;
  icon?: IconName;
  isPrimary?: boolean;
  onPress: () => void;
}

export function PaneButton({ label, icon, isPrimary, onPress }: PaneButtonProps): ReactNode {
  const labelColor = isPrimary ? 'video' : 'onVideo';
  return (
    <PressableSurface
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primaryButton]}
    >
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="captionStrong" color={labelColor} style={styles.buttonLabel}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { maxWidth: 360, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  iconTile: {
    width: PANE_GRAPHIC_SIZE,
    height: PANE_GRAPHIC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.surface,
    borderRadius: radii.button,
  },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: darkColors.tint,
    borderRadius: radii.pill,
  },
  primaryButton: { backgroundColor: darkColors.primary },
  buttonLabel: { flexShrink: 1 },
});
