import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, type ScrollView, View } from 'react-native';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ScrollCard } from '@/components/ScrollCard';
import { useSetting } from '@/settings/useSetting';
import { createThemedStyles, spacing, useIsWideWindow } from '@/theme';
import type { SavedWord } from '@/vocab/savedWord';

import { CardBack } from './CardBack';
import { CardFront } from './CardFront';

/** Enough for the meaning at the largest text size. */
const MIN_VISIBLE_BACK_HEIGHT = 160;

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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [backTop, setBackTop] = useState(0);

  useEffect(() => {
    const hiddenHeight = backTop + MIN_VISIBLE_BACK_HEIGHT - viewportHeight;
    const isMeasured = backTop > 0 && viewportHeight > 0;
    if (isMeasured && hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight });
  }, [backTop, viewportHeight]);

  // Beside a long back, the front is centred in the viewport and not in the scrolling content.
  const frontStyle = isWideWindow
    ? [styles.frontPane, { minHeight: viewportHeight }]
    : styles.front;
  return (
    <DoubleTapGuard style={styles.fill}>
      <ScrollCard
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        {/* Screen readers reach the card's parts separately and use the reveal button below it. */}
        <Pressable
          accessible={false}
          onPress={onReveal}
          style={[styles.faces, isWideWindow && styles.row]}
        >
          <View style={frontStyle}>
            <CardFront word={word} scale={textScale} />
          </View>
          {isRevealed && (
            <View
              onLayout={({ nativeEvent }) => setBackTop(nativeEvent.layout.y)}
              style={isWideWindow ? styles.backPane : styles.back}
            >
              <CardBack word={word} scale={textScale} />
            </View>
          )}
        </Pressable>
      </ScrollCard>
    </DoubleTapGuard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  faces: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  front: { flexGrow: 3, justifyContent: 'center', padding: spacing.md },
  back: {
    flexGrow: 2,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  frontPane: { flex: 1, alignSelf: 'flex-start', justifyContent: 'center', padding: spacing.md },
  backPane: { flex: 1, padding: spacing.lg, borderLeftWidth: 1, borderColor: colors.border },
}));
