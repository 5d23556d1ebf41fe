import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRate, PLAYBACK_RATES } from './playbackRates';
import { ChipGroup } from '@/components/ChipGroup';
import type { IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Toggle } from '@/components/Toggle';
import { type Settings, settingsChanged } from '@/settings/settingsSlice';
import { useSetting } from '@/settings/useSetting';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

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
        <ListRow icon="speedometer-outline" label="Speed">
          <ChipGroup
            label="Speed"
            options={RATE_OPTIONS}
            value={rate}
            onChange={(playbackRate) => dispatch(settingsChanged({ playbackRate }))}
          />
        </ListRow>
        <PracticeModeRow
          mode="pauseAfterLine"
          icon="pause-circle-outline"
          label="Pause after each line"
          description="Press Play when you’re ready"
        />
        <PracticeModeRow
          mode="shadowing"
          icon="chatbubble-ellipses-outline"
          label="Shadowing"
          description="Hear a line, then say it aloud"
        />
        {isShadowingOn && (
          <ListRow icon="repeat-outline" label="Repeats">
            <ChipGroup
              label="Repeats"
              options={REPEAT_OPTIONS}
              value={repeatCount}
              onChange={(shadowingRepeatCount) =>
                dispatch(settingsChanged({ shadowingRepeatCount }))
              }
            />
          </ListRow>
        )}
      </ListCard>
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
});
