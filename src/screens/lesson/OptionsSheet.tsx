import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PaneSheet } from '@/components/PaneSheet';
import { Toggle } from '@/components/Toggle';
import { PracticeOptions } from '@/player/controls/PracticeOptions';
import { LayoutPicker } from '@/player/layout/LayoutPicker';
import { settingsChanged } from '@/settings/settingsSlice';
import { useSetting } from '@/settings/useSetting';
import { useAppDispatch } from '@/store/hooks';

import { CreatorCredit } from './CreatorCredit';
import { useOpenLesson } from './LessonContext';

const SHEET_HEIGHT = 500;
const TITLE = 'Lesson options';

export function OptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { lesson, lessonLayout } = useOpenLesson();
  const showRomanisation = useSetting('showRomanisation');
  return (
    <PaneSheet
      label={TITLE}
      maxHeight={SHEET_HEIGHT}
      paneHeight={lessonLayout.frames.study.height}
      header={
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          {TITLE}
        </AppText>
      }
      onClose={onClose}
    >
      <PracticeOptions />
      <ListCard>
        <ListRow icon="text-outline" label="Show romanisation">
          <Toggle
            label="Show romanisation"
            isOn={showRomanisation}
            onChange={(isOn) => dispatch(settingsChanged({ showRomanisation: isOn }))}
          />
        </ListRow>
      </ListCard>
      <LayoutPicker lessonLayout={lessonLayout} />
      <CreatorCredit lesson={lesson} />
    </PaneSheet>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
