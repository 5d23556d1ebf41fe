import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/device/useAnnouncement';
import { useBackHandler } from '@/device/useBackHandler';
import { createThemedStyles, durationsMs, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { ToastOutlet } from './Toast';

const ANIMATION_CONFIG = { duration: durationsMs.transition };
// A header that leaves less for the content and the footer scrolls away with the content.
const MIN_HEIGHT_BELOW_PINNED_HEADER = 200;

interface PaneSheetProps {
  /** Names the sheet for screen readers. */
  label: string;
  /** The sheet is shorter in a pane that lacks the room, and then scrolls. */
  maxHeight: number;
  /** The height of the parent view, without the bottom safe-area inset. */
  paneHeight: number;
  /** Shares the first row with the Close button. */
  header: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  scrollViewRef?: Ref<BottomSheetScrollViewMethods>;
  onClose: () => void;
}

/** A bottom sheet that covers only its parent view. It is open for as long as it is mounted. */
export function PaneSheet({
  label,
  maxHeight,
  paneHeight,
  header,
  footer,
  children,
  scrollViewRef,
  onClose,
}: PaneSheetProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const height = Math.min(maxHeight, paneHeight - spacing.sm) + bottomInset;
  const snapPoints = useMemo(() => [height], [height]);
  useBackHandler(true, onClose);
  useAnnouncement(label);

  const [headerHeight, setHeaderHeight] = useState(0);
  const isHeaderPinned = height - bottomInset - headerHeight >= MIN_HEIGHT_BELOW_PINNED_HEADER;
  const headerRow = (
    <View
      onLayout={({ nativeEvent }) => setHeaderHeight(Math.round(nativeEvent.layout.height))}
      style={styles.header}
    >
      {header}
      <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
    </View>
  );

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.press)}
      exiting={FadeOut.duration(durationsMs.press)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden testID="sheet-scrim" onPress={onClose} style={styles.scrim} />
      <BottomSheet
        // A mounted BottomSheet can keep its old position when its parent is resized.
        key={paneHeight}
        // The default background and handle are screen-reader stops that do nothing.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        backgroundComponent={null}
        handleComponent={null}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        snapPoints={snapPoints}
        onClose={onClose}
        style={styles.sheet}
      >
        <View
          role="dialog"
          aria-label={label}
          // A flattened View has no native view to receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.fill, { paddingBottom: bottomInset }]}
        >
          <View style={styles.handle} />
          {isHeaderPinned && <View style={styles.pinnedHeader}>{headerRow}</View>}
          <View style={styles.fill}>
            <BottomSheetScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
              {!isHeaderPinned && headerRow}
              {children}
            </BottomSheetScrollView>
            <ToastOutlet />
          </View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </BottomSheet>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 6,
    backgroundColor: colors.tintStrong,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  pinnedHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
