import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Lesson } from '@/api/types';
import { Icon } from '@/components/Icon';
import { ThaiText } from '@/components/ThaiText';
import { durationsMs, spacing } from '@/theme';

// Each has a contrast of at least 4.5 with onVideo.
const TILE_COLORS = ['#8A5A44', '#4F6D88', '#52734D', '#7A5578', '#3F7072', '#7D6532'];

/** The parts of a series share a colour. */
function getTileColor({ id, seriesId }: Lesson): string | undefined {
  const checksum = [...(seriesId ?? id)].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TILE_COLORS[checksum % TILE_COLORS.length];
}

interface LessonCoverProps {
  lesson: Lesson;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** The cover image over a flat tile, which shows while the image is missing or loading. */
export function LessonCover({ lesson, style }: LessonCoverProps): ReactNode {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getTileColor(lesson) }, style]}>
      {lesson.coverWord === '' ? (
        <Icon name="play" size={24} color="onVideo" />
      ) : (
        <ThaiText
          variant="thaiSmall"
          color="onVideo"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.word}
        >
          {lesson.coverWord}
        </ThaiText>
      )}
      {lesson.coverUrl !== null && (
        <Image
          source={lesson.coverUrl}
          recyclingKey={lesson.id}
          transition={durationsMs.transition}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 14, overflow: 'hidden' },
  word: { paddingHorizontal: spacing.xs },
});
