import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useAppDispatch } from '@/store/hooks';
import { createThemedStyles, radii } from '@/theme';

import { DAILY_GOAL_RANGE, settingsChanged } from './settingsSlice';
import { useSetting } from './useSetting';

export function DailyGoalStepper(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const dailyGoal = useSetting('dailyGoal');
  const { min, max, step } = DAILY_GOAL_RANGE;

  function changeGoal(difference: number): void {
    dispatch(settingsChanged({ dailyGoal: Math.min(max, Math.max(min, dailyGoal + difference)) }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Lower review goal"
        variant="plain"
        aria-valuetext={String(dailyGoal)}
        disabled={dailyGoal === min}
        onPress={() => changeGoal(-step)}
      />
      <AppText variant="bodyStrong" align="center" style={styles.value}>
        {dailyGoal}
      </AppText>
      <IconButton
        icon="add"
        label="Raise review goal"
        variant="plain"
        aria-valuetext={String(dailyGoal)}
        disabled={dailyGoal === max}
        onPress={() => changeGoal(step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  value: { minWidth: 28 },
}));
