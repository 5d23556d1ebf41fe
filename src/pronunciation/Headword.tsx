import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ThaiText } from '@/components/ThaiText';
import { typography, useIsShortWindow, useIsWideWindow } from '@/theme';

/** Vowel signs and tone marks above or below a consonant, which take no width. */
const COMBINING_MARK_PATTERN = /[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g;
const AVERAGE_LETTER_WIDTH_EM = 0.62;
const LARGE_WINDOW_SCALE = 1.3;

/** The Thai word on a card. A long word shrinks toward the transcript's size to fit on one line. */
export function Headword({ thai, scale }: { thai: string; scale: number }): ReactNode {
  const isShortWindow = useIsShortWindow('wordCard');
  const variant = isShortWindow ? 'thaiWord' : 'thaiCard';
  const windowScale = useIsWideWindow() && !isShortWindow ? LARGE_WINDOW_SCALE : 1;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const letterCount = thai.replace(COMBINING_MARK_PATTERN, '').length;
  const maxFontSize = Math.max(
    width / (letterCount * AVERAGE_LETTER_WIDTH_EM),
    typography.thai.fontSize * scale,
  );
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ThaiText
        role="heading"
        variant={variant}
        align="center"
        scale={Math.min(scale * windowScale, maxFontSize / typography[variant].fontSize)}
      >
        {thai}
      </ThaiText>
    </View>
  );
}
