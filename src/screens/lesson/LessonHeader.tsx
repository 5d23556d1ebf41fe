import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { spacing } from '@/theme';
import { useSelectMode } from '@/transcript/selection/useSelectMode';
import { focusToggled, sheetChanged } from '@/transcript/transcriptSlice';
import { useTranscriptDispatch, useTranscriptSelector } from '@/transcript/TranscriptStore';

import { useOpenLesson } from './LessonContext';
import { LinePosition } from './LinePosition';

const MIN_WIDTH_FOR_ICONS_AND_LABELS = 380;
// Two lines fill the header at this scale.
const MAX_TITLE_SYSTEM_SCALE = 1.4;

export function LessonHeader(): ReactNode {
  const dispatch = useTranscriptDispatch();
  const { lesson, lessonLayout } = useOpenLesson();
  const { isSelecting, startSelecting, stopSelecting } = useSelectMode();
  const isFocusOn = useTranscriptSelector((state) => state.isFocusOn);
  const { frames, isUnfolded, toggleTabletop } = lessonLayout;
  const isTabletop = lessonLayout.layout === 'tabletop';
  const isVertical = frames.header.height > frames.header.width;
  const isLabelHidden = isVertical || (isTabletop && !isUnfolded);
  const hasIcons = isLabelHidden || frames.header.width >= MIN_WIDTH_FOR_ICONS_AND_LABELS;
  const getChipProps = (label: string, icon: IconName) => ({
    label,
    isLabelHidden,
    icon: hasIcons ? icon : undefined,
  });

  return (
    <View style={isVertical ? styles.column : styles.row}>
      <BackButton />
      <View style={styles.title}>
        {isTabletop && <LinePosition hasProgressBar={isUnfolded} />}
        {!isTabletop && !isVertical && (
          <AppText
            role="heading"
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SYSTEM_SCALE}
            style={styles.titleText}
          >
            {lesson.title}
          </AppText>
        )}
      </View>
      <View style={isVertical ? styles.chipColumn : styles.chipRow}>
        <Chip
          {...getChipProps('Focus', 'eye-off-outline')}
          role="switch"
          isChecked={isFocusOn}
          onPress={() => dispatch(focusToggled())}
        />
        <Chip
          {...getChipProps('Select', 'checkmark-done-outline')}
          role="switch"
          isChecked={isSelecting}
          onPress={isSelecting ? stopSelecting : startSelecting}
        />
        {isUnfolded && (
          <Chip
            {...getChipProps('Tabletop', 'laptop-outline')}
            role="switch"
            isChecked={isTabletop}
            onPress={toggleTabletop}
          />
        )}
        {isTabletop && (
          <Chip
            {...getChipProps('More', 'options-outline')}
            role="button"
            onPress={() => dispatch(sheetChanged({ kind: 'options' }))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  column: { flex: 1, alignItems: 'center' },
  title: { flex: 1 },
  titleText: { lineHeight: 20 },
  chipRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  chipColumn: { gap: spacing.sm, paddingVertical: spacing.xs },
});
