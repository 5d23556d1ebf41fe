import type { ReactNode } from 'react';

import { ThaiText } from '@/components/ThaiText';
import { useIsShortWindow } from '@/theme';

const MAX_LARGE_TYPE_LENGTH = 8;

/** The Thai word on a card, in smaller type if the word is long or the window is short. */
export function Headword({ thai, scale }: { thai: string; scale: number }): ReactNode {
  const isCompact = useIsShortWindow() || thai.length > MAX_LARGE_TYPE_LENGTH;
  return (
    <ThaiText
      role="heading"
      variant={isCompact ? 'thaiWord' : 'thaiCard'}
      align="center"
      scale={scale}
    >
      {thai}
    </ThaiText>
  );
}
