import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import type { Frame } from './frames';
import type { LessonLayout } from './useLessonLayout';

interface LessonScaffoldProps {
  lessonLayout: LessonLayout;
  header: ReactNode;
  video: ReactNode;
  /** Shown only if the layout has a frame for it. */
  details?: ReactNode;
  study: ReactNode;
}

/** Bars and sheets continue under the home bar, so their region pads its own content. */
function extendToWindowBottom({ left, top, width }: Frame): ViewStyle {
  return { left, top, width, bottom: 0 };
}

/** Positions the regions in one React tree for all layouts, since a remounted video reloads. */
export function LessonScaffold({
  lessonLayout: { layout, frames },
  header,
  video,
  details,
  study,
}: LessonScaffoldProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={`${layout}-layout`} style={styles.screen}>
      <View style={[styles.region, frames.header]}>{header}</View>
      <View testID="video-region" style={[styles.region, styles.video, frames.video]}>
        {video}
      </View>
      {frames.details && <View style={[styles.region, frames.details]}>{details}</View>}
      <View
        testID="study-region"
        style={[
          styles.region,
          styles.study,
          frames.details && styles.sideStudy,
          extendToWindowBottom(frames.study),
        ]}
      >
        {study}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  region: { position: 'absolute' },
  video: { backgroundColor: colors.video },
  // Clips sheets and toasts, which must never cover the video.
  study: { overflow: 'hidden' },
  sideStudy: { borderTopLeftRadius: radii.button, borderTopRightRadius: radii.button },
}));
