import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipGroup } from '@/components/ChipGroup';
import { Icon, type IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Toggle } from '@/components/Toggle';
import { type Settings, settingsChanged } from '@/settings/settingsSlice';
import { useSetting } from '@/settings/useSetting';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { formatRate, PLAYBACK_RATES } from './playbackRates';

const RATE_OPTIONS = PLAYBACK_RATES.map((value) => ({ value, label: formatRate(value) }));
const REPEAT_OPTIONS = ([1, 2, 3] as const).map((value) => ({ value, label: String(value) }));

export function PracticeOptions(): ReactNode {
  const dispatch = useAppDispatch();
  const rate = useSetting('playbackRate');
  const isShadowingOn = useSetting('practiceMode') === 'shadowing';
  const repeatCount = useSetting('shadowingRepeatCount');
  return (
    <View style={styles.section}>
      <SectionLabel>Practice</SectionLabel>
      <ListCard>
        <ChoiceRow
          icon="speedometer-outline"
          label="Speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={(playbackRate) => dispatch(settingsChanged({ playbackRate }))}
        />
        <PracticeModeRow
          mode="pauseAfterLine"
          icon="pause-circle-outline"
          label="Pause after each line"
          description="Press Play to go on"
        />
        <PracticeModeRow
          mode="shadowing"
          icon="chatbubble-ellipses-outline"
          label="Shadowing"
          description="Hear a line, then say it"
        />
        {isShadowingOn && (
          <ChoiceRow
            icon="repeat-outline"
            label="Repeats"
            options={REPEAT_OPTIONS}
            value={repeatCount}
            onChange={(shadowingRepeatCount) => dispatch(settingsChanged({ shadowingRepeatCount }))}
          />
        )}
      </ListCard>
    </View>
  );
}

interface ChoiceRowProps<Value> extends ComponentProps<typeof ChipGroup<Value>> {
  icon: IconName;
}

/** The chips move under the label when the row is too narrow for both. */
function ChoiceRow<Value>({ icon, ...chipGroupProps }: ChoiceRowProps<Value>): ReactNode {
  return (
    <View style={styles.choiceRow}>
      <View style={styles.choiceLabel}>
        <Icon name={icon} />
        <AppText>{chipGroupProps.label}</AppText>
      </View>
      <ChipGroup {...chipGroupProps} />
    </View>
  );
}

interface PracticeModeRowProps {
  mode: Settings['practiceMode'];
  icon: IconName;
  label: string;
  description: string;
}

/** The modes exclude each other: switching one on switches the other off. */
function PracticeModeRow({ mode, ...rowProps }: PracticeModeRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const currentMode = useSetting('practiceMode');
  return (
    <ListRow {...rowProps}>
      <Toggle
        label={rowProps.label}
        isOn={currentMode === mode}
        onChange={(isOn) => dispatch(settingsChanged({ practiceMode: isOn ? mode : 'continuous' }))}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  choiceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  choiceLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
