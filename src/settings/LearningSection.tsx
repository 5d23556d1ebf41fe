import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Toggle } from '@/components/Toggle';
import { useAppDispatch } from '@/store/hooks';

import { DailyGoalStepper } from './DailyGoalStepper';
import { settingsChanged } from './settingsSlice';
import { TextSizeSetting } from './TextSizeSetting';
import { useSetting } from './useSetting';

interface ToggleRowProps {
  name: 'focusDefault' | 'showRomanisation';
  icon: IconName;
  label: string;
}

function ToggleRow({ name, icon, label }: ToggleRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOn = useSetting(name);
  return (
    <ListRow icon={icon} label={label}>
      <Toggle
        label={label}
        isOn={isOn}
        onChange={(value) => dispatch(settingsChanged({ [name]: value }))}
      />
    </ListRow>
  );
}

export function LearningSection(): ReactNode {
  return (
    <ListSection title="Learning">
      <TextSizeSetting />
      <ToggleRow name="showRomanisation" icon="text-outline" label="Show romanisation" />
      <ToggleRow name="focusDefault" icon="eye-off-outline" label="Start lessons in focus mode" />
      <ListRow icon="flag-outline" label="Review goal per day">
        <DailyGoalStepper />
      </ListRow>
    </ListSection>
  );
}
