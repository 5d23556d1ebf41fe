import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { SectionLabel } from '@/components/SectionLabel';

import type { Layout } from './layoutRules';
import type { LessonLayout } from './useLessonLayout';

const LAYOUT_LABELS: Record<Layout, string> = {
  portrait: 'Portrait',
  folded: 'Folded',
  sideBySide: 'Side by side',
  tabletop: 'Tabletop',
};

export function LayoutPicker({ lessonLayout }: { lessonLayout: LessonLayout }): ReactNode {
  const { availableLayouts, layout, chooseLayout } = lessonLayout;
  if (availableLayouts.length === 1) return null;
  return (
    <View>
      <SectionLabel role="heading">Layout</SectionLabel>
      <ChipGroup
        label="Layout"
        options={availableLayouts.map((value) => ({ value, label: LAYOUT_LABELS[value] }))}
        value={layout}
        onChange={chooseLayout}
      />
    </View>
  );
}
