import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactNode, useLayoutEffect, useRef } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PressableSurface } from '@/components/PressableSurface';
import { createThemedStyles, radii, spacing } from '@/theme';

import { DueBadge, formatWordStatus } from '../DueBadge';
import type { SavedWord } from '../savedWord';
import { useKnownToggle } from '../useKnownToggle';
import { WordSummary } from '../WordSummary';
import { SwipeActions } from './SwipeActions';

interface WordRowProps {
  word: SavedWord;
  now: Date;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onOpen: (word: SavedWord) => void;
  onDelete: (word: SavedWord) => void;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

export const WordRow = memo(function WordRow({
  word,
  now,
  isFirst,
  isLast,
  isSelected,
  onOpen,
  onDelete,
  onSwipeStart,
}: WordRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const knownToggle = useKnownToggle(word);

  // FlashList recycles a row for another word, which must not appear already swiped.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [word.lemmaId]);
  useLayoutEffect(() => swipeableRef.current?.reset(), [word.lemmaId]);

  function startSwipe(): void {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'toggleKnown') knownToggle.toggleKnown();
    if (nativeEvent.actionName === 'delete') onDelete(word);
  }

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={(_progress, _translation, { close }) => (
          <SwipeActions
            isRevealed={isSwiped}
            knownToggle={knownToggle}
            onDelete={() => onDelete(word)}
            closeRow={close}
          />
        )}
        childrenContainerStyle={isSelected ? styles.selectedSurface : styles.surface}
      >
        <PressableSurface
          aria-label={`${word.thai}, ${word.romanisation}, ${word.meaning}, ${formatWordStatus(word, now)}`}
          aria-selected={isSelected}
          accessibilityActions={[
            { name: 'toggleKnown', label: knownToggle.label },
            { name: 'delete', label: 'Delete' },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={isSwiped ? undefined : () => onOpen(word)}
          style={styles.row}
        >
          <WordSummary word={word} style={styles.summary} />
          <DueBadge word={word} now={now} />
        </PressableSurface>
        {!isLast && <View style={styles.divider} />}
      </Swipeable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // Together the rows' frames draw one card.
  frame: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastFrame: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  surface: { backgroundColor: colors.surface },
  selectedSurface: { backgroundColor: colors.tint },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  summary: { flex: 1 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
