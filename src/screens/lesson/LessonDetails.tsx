import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LEVEL_LABELS } from '@/catalog/levels';
import { SectionLabel } from '@/components/SectionLabel';
import { usePlaybackSelector } from '@/player/PlaybackContext';
import { spacing } from '@/theme';
import { LineGlossary } from '@/transcript/LineGlossary';

import { useOpenLesson } from './LessonContext';
import { LessonControls } from './LessonControls';
import { LinePosition } from './LinePosition';

const MIN_HEIGHT_FOR_GLOSSARY = 200;

/** Below the video in the side-by-side layout: the current line word by word, and the controls. */
export function LessonDetails(): ReactNode {
  const { lesson, lines, lemmasById, lessonLayout } = useOpenLesson();
  const line = lines[usePlaybackSelector((playback) => playback.currentLineIndex)];
  const height = lessonLayout.frames.details?.height ?? 0;
  return (
    <View style={styles.details}>
      {height >= MIN_HEIGHT_FOR_GLOSSARY && (
        <ScrollView contentContainerStyle={styles.content}>
          <SectionLabel>
            {LEVEL_LABELS[lesson.level]} · {lesson.topic}
          </SectionLabel>
          <LinePosition hasProgressBar />
          {line && <LineGlossary line={line} lemmasById={lemmasById} />}
        </ScrollView>
      )}
      <LessonControls variant="card" />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
