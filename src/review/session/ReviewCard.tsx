import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Pressable, type ScrollView, View } from 'react-native';

import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { ScrollCard } from '@/components/ScrollCard';
import { useSetting } from '@/settings/useSetting';
import { createThemedStyles, spacing, useIsWideWindow } from '@/theme';
import type { SavedWord } from '@/vocab/savedWord';

/** How much of the front stays in view when the card must scroll to show its back. */
const VISIBLE_FRONT_HEIGHT = 210;

interface ReviewCardProps {
  word: SavedWord;
  isRevealed: boolean;
  onReveal: () => void;
}

export function ReviewCard({ word, isRevealed, onReveal }: ReviewCardProps): ReactNode {
  const styles = useStyles();
  const textScale = useSetting('textScale');
  const isWideWindow = useIsWideWindow();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToBack({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - VISIBLE_FRONT_HEIGHT),
    });
  }

  return (
    <ScrollCard ref={scrollViewRef}>
      {/* Screen readers reach the card's parts separately and use the reveal button below it. */}
      <Pressable
        accessible={false}
        onPress={onReveal}
        style={[styles.faces, isWideWindow && styles.row]}
      >
        <View style={[styles.front, isWideWindow && styles.pane]}>
          <CardFront word={word} scale={textScale} />
        </View>
        {isRevealed && (
          <View
            onLayout={scrollToBack}
            style={[styles.back, isWideWindow ? [styles.pane, styles.beside] : styles.below]}
          >
            <CardBack word={word} scale={textScale} />
          </View>
        )}
      </Pressable>
    </ScrollCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  faces: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row' },
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  front: { flexGrow: 3, justifyContent: 'center' },
  back: { flexGrow: 2, borderColor: colors.border },
  below: { borderTopWidth: 1, paddingTop: spacing.lg },
  beside: { borderLeftWidth: 1, paddingLeft: spacing.lg },
}));
