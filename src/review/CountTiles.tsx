import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type ColorName, createThemedStyles, radii, spacing } from '@/theme';

interface CountTilesProps {
  tiles: { label: string; count: number; color?: ColorName }[];
}

export function CountTiles({ tiles }: CountTilesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, color }) => (
        <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.tile}>
          <AppText variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {count.toLocaleString('en')}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
  },
}));
