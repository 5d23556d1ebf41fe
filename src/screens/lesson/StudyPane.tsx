import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '@/components/Toast';
import { PlaybackStatus } from '@/player/controls/PlaybackStatus';
import { TabletopHint } from '@/player/layout/TabletopHint';
import { useSetting } from '@/settings/useSetting';
import { createThemedStyles, spacing } from '@/theme';
import { SelectionBar } from '@/transcript/selection/SelectionBar';
import { useSelectMode } from '@/transcript/selection/useSelectMode';
import { TranscriptList } from '@/transcript/TranscriptList';
import { useTranscriptSelector } from '@/transcript/TranscriptStore';

import { useOpenLesson } from './LessonContext';
import { LessonControls } from './LessonControls';
import { LessonEnd } from './LessonEnd';
import { LessonSheet } from './LessonSheet';

const TABLETOP_MAGNIFICATION = 1.25;
const MAX_TABLETOP_SCALE = 1.6;

/** Large enough to read at arm's length, and small enough for a line to fit the lower half. */
function getTabletopScale(textScale: number): number {
  return Math.min(textScale * TABLETOP_MAGNIFICATION, MAX_TABLETOP_SCALE);
}

/** The transcript with the controls around it, and the sheets over both. */
export function StudyPane(): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const textScale = useSetting('textScale');
  const { lines, lemmasById, lessonLayout } = useOpenLesson();
  const { isSelecting, stopSelecting } = useSelectMode();
  const isSheetOpen = useTranscriptSelector((state) => state.sheet !== null);
  const { layout, isUnfolded } = lessonLayout;
  const isTabletop = layout === 'tabletop';
  const hasBottomBar = isSelecting || layout === 'portrait';

  return (
    <>
      {/* Without collapsable, each change of aria-hidden would reparent the native list. */}
      <View collapsable={false} aria-hidden={isSheetOpen} style={styles.fill}>
        {isUnfolded && <TabletopHint isTabletop={isTabletop} />}
        <View style={styles.row}>
          <View style={styles.fill}>
            <View style={styles.fill}>
              <TranscriptList
                lines={lines}
                lemmasById={lemmasById}
                scale={isTabletop && isUnfolded ? getTabletopScale(textScale) : textScale}
                footer={<LessonEnd />}
              />
              {!isSheetOpen && <ToastOutlet />}
            </View>
            <PlaybackStatus size={isTabletop ? 'large' : 'regular'} style={styles.status} />
          </View>
          {layout === 'folded' && (
            <View style={styles.dock}>
              <LessonControls variant="dock" />
            </View>
          )}
        </View>
        {isSelecting && (
          <SelectionBar
            hasPlayButton={layout === 'portrait' || isTabletop}
            onClose={stopSelecting}
          />
        )}
        {!isSelecting && layout === 'portrait' && <LessonControls variant="bar" />}
        {!isSelecting && isTabletop && (
          <View style={styles.largeControls}>
            <LessonControls variant="large" />
          </View>
        )}
        <View style={[{ height: bottomInset }, hasBottomBar && styles.barExtension]} />
      </View>
      <LessonSheet />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  status: { marginHorizontal: spacing.sm, marginVertical: spacing.xs },
  dock: { justifyContent: 'flex-end', paddingRight: 6, paddingVertical: 6 },
  largeControls: { padding: spacing.sm },
  barExtension: { backgroundColor: colors.surface },
}));
