import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
}

export function IconTile({ icon, size = MIN_TOUCH_TARGET }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
}));
