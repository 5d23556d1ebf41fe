import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppSelector } from '@/store/hooks';
import { spacing, useIsWideWindow } from '@/theme';

import { LessonCover } from './LessonCover';
import { selectLatestResumePoint } from '../progressSlice';

/** The most recently played of `lessons` that is still in progress, if there is one. */
export function ContinueCard({ lessons }: { lessons: Lesson[] }): ReactNode {
  const navigation = useNavigation();
  const isWideWindow = useIsWideWindow();
  const resumePoint = useAppSelector((state) => selectLatestResumePoint(state, lessons));
  const lesson = lessons.find(({ id }) => id === resumePoint?.lessonId);
  if (!resumePoint || !lesson) return null;

  const lineNumber = resumePoint.lineIndex + 1;
  const continueButton = (
    <Button
      label="Continue"
      icon="play"
      accessibilityHint={lesson.title}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={isWideWindow && styles.sideButton}
    />
  );
  return (
    <Card style={styles.card}>
      <SectionLabel role="heading">Continue watching</SectionLabel>
      <View style={styles.row}>
        <LessonCover lesson={lesson} style={styles.cover} />
        <View style={styles.text}>
          <AppText variant="sectionTitle" numberOfLines={2}>
            {lesson.title}
          </AppText>
          <ProgressBar label="Lesson progress" fraction={lineNumber / resumePoint.lineCount} />
          <AppText variant="caption" color="textMuted">
            Line {lineNumber} of {resumePoint.lineCount}
          </AppText>
        </View>
        {isWideWindow && continueButton}
      </View>
      {!isWideWindow && continueButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: '36%', maxWidth: 136, minHeight: 76, alignSelf: 'stretch' },
  text: { flex: 1, gap: 6 },
  sideButton: { minWidth: 160, marginLeft: spacing.md },
});
