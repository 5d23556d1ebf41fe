import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  useIsShortWindow,
} from '@/theme';

import { CompactButton, LargeButton, PlayButton } from './ControlButtons';
import { type Control, type ControlName, useControls } from './useControls';

const DOCK_WIDTH = 68;
const DOCK_HEIGHT = 400;

const ROW_ORDER: ControlName[] = ['replay', 'loop', 'previous', 'play', 'next', 'slow', 'more'];
// The most used controls are lowest, nearest the thumb.
const DOCK_ORDER: ControlName[] = ['more', 'slow', 'loop', 'replay', 'previous', 'play', 'next'];
// The two groups share a row, or take one each in a narrow window.
const LARGE_GROUPS: ControlName[][] = [
  ['previous', 'replay', 'play'],
  ['slow', 'loop', 'next'],
];
const LARGE_GROUP_MIN_WIDTH = 260;

interface PlaybackControlsProps {
  variant: 'bar' | 'card' | 'dock' | 'large';
  /** The `large` variant has no More button. */
  onMore?: () => void;
}

interface VariantProps {
  controls: Record<ControlName, Control>;
}

export function PlaybackControls({ variant, onMore }: PlaybackControlsProps): ReactNode {
  const styles = useStyles();
  const controls = useControls(onMore);
  return (
    <View role="toolbar" aria-label="Playback controls" style={styles[variant]}>
      {(variant === 'bar' || variant === 'card') && <ControlRow controls={controls} />}
      {variant === 'dock' && <ControlColumn controls={controls} />}
      {variant === 'large' && <LargeControlGroups controls={controls} />}
    </View>
  );
}

function ControlRow({ controls }: VariantProps): ReactNode {
  const styles = useStyles();
  const isShort = useIsShortWindow('playbackControls');
  const playStyle = [styles.rowPlayButton, isShort && styles.shortPlayButton];
  return (
    <View style={[styles.row, isShort && styles.shortRow]}>
      {ROW_ORDER.map((name) =>
        name === 'play' ? (
          <PlayButton key={name} control={controls.play} style={playStyle} />
        ) : (
          <CompactButton key={name} control={controls[name]} style={styles.rowButton} />
        ),
      )}
    </View>
  );
}

/** In a short window the buttons shrink, and then the column scrolls, starting at Play's end. */
function ControlColumn({ controls }: VariantProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      contentContainerStyle={styles.column}
      onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {DOCK_ORDER.map((name) =>
        name === 'play' ? (
          <PlayButton key={name} control={controls.play} />
        ) : (
          <CompactButton key={name} control={controls[name]} style={styles.columnButton} />
        ),
      )}
    </ScrollView>
  );
}

function LargeControlGroups({ controls }: VariantProps): ReactNode {
  const styles = useStyles();
  return LARGE_GROUPS.map((names, groupIndex) => (
    <View key={groupIndex} style={styles.largeGroup}>
      {names.map((name) => (
        <LargeButton key={name} control={controls[name]} isPrimary={name === 'play'} />
      ))}
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => {
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  const card = { ...surface, borderWidth: 1, borderRadius: radii.card, boxShadow: shadows.card };
  return {
    bar: { ...surface, borderTopWidth: 1 },
    card,
    dock: {
      ...card,
      width: DOCK_WIDTH,
      height: DOCK_HEIGHT,
      maxHeight: '100%',
      flexShrink: 1,
      overflow: 'hidden',
    },
    large: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    row: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: spacing.sm },
    shortRow: { paddingVertical: 2 },
    rowButton: { flexBasis: 50, flexShrink: 1 },
    rowPlayButton: { minWidth: MIN_TOUCH_TARGET, flexShrink: 1 },
    shortPlayButton: { height: MIN_TOUCH_TARGET, borderRadius: radii.button },
    column: { flexGrow: 1, padding: 5 },
    columnButton: { flexGrow: 1 },
    largeGroup: {
      flexGrow: 1,
      flexBasis: LARGE_GROUP_MIN_WIDTH,
      flexDirection: 'row',
      gap: spacing.sm,
    },
  };
});
