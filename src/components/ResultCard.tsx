import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { spacing } from '@/theme';

interface ResultCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The outcome of a finished exercise. */
export function ResultCard({ icon, title, message }: ResultCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={64} />
      <AppText role="heading" variant="screenTitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  title: { marginTop: spacing.md },
});
