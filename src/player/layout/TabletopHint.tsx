import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createThemedStyles, radii, spacing } from '@/theme';

import { tabletopHintSeen } from './layoutSlice';

/** Points out the Tabletop toggle until the learner dismisses the hint or chooses a layout. */
export function TabletopHint({ isTabletop }: { isTabletop: boolean }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasSeenHint = useAppSelector((state) => state.layout.hasSeenTabletopHint);
  if (hasSeenHint) return null;
  return (
    <View style={styles.hint}>
      <Icon name="laptop-outline" />
      <AppText variant="caption" style={styles.text}>
        {isTabletop
          ? 'Holding your phone? Turn off Tabletop to see more lines.'
          : 'Propped on a table? Turn on Tabletop to practise hands-free.'}
      </AppText>
      <Button label="Got it" variant="plain" onPress={() => dispatch(tabletopHintSeen())} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
