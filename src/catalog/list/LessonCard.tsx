import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Lesson } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppSelector } from '@/store/hooks';
import { useEntitlementStatus } from '@/subscription/useEntitlement';
import { isLessonLocked } from '@/subscription/useLessonAccess';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { LessonCover } from './LessonCover';
import { listLessonFacts } from '../lessonFacts';
import { selectIsLessonCompleted } from '../progressSlice';
import { useSavedPercent } from '../useSavedPercent';

interface LessonCardProps {
  lesson: Lesson;
  /** Puts the cover above the text, for a grid. */
  isVertical: boolean;
}

export const LessonCard = memo(function LessonCard({
  lesson,
  isVertical,
}: LessonCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const entitlementStatus = useEntitlementStatus();
  const isCompleted = useAppSelector((state) => selectIsLessonCompleted(state, lesson.id));
  const facts = listLessonFacts(lesson, useSavedPercent(lesson.id));
  const isLocked = isLessonLocked(lesson, entitlementStatus);
  const hasFreeBadge = lesson.isPreview && entitlementStatus !== 'active';
  const statusLabels = [isCompleted && 'Completed', isLocked && 'Locked', hasFreeBadge && 'Free'];

  return (
    <PressableSurface
      aria-label={[lesson.title, lesson.topic, ...facts, ...statusLabels]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={[styles.card, !isVertical && styles.horizontalCard]}
    >
      <LessonCover lesson={lesson} style={isVertical ? styles.topCover : styles.sideCover} />
      {isCompleted && (
        <View style={styles.completedMark}>
          <Icon name="checkmark-sharp" size={15} color="onPrimary" />
        </View>
      )}
      <View style={isVertical ? styles.bottomText : styles.sideText}>
        <View style={styles.topicRow}>
          <SectionLabel numberOfLines={1} style={styles.topic}>
            {lesson.topic}
          </SectionLabel>
          {isLocked && <Icon name="lock-closed" size={15} color="textMuted" />}
          {hasFreeBadge && <Badge label="Free" />}
        </View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {lesson.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {facts.join(' · ')}
        </AppText>
      </View>
    </PressableSurface>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    padding: 10,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    boxShadow: shadows.card,
  },
  horizontalCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  completedMark: {
    position: 'absolute',
    top: 14,
    left: 14,
    padding: 3,
    backgroundColor: colors.primary,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
  },
  topCover: { width: '100%', aspectRatio: 16 / 9 },
  sideCover: { width: '35%', minHeight: 72, alignSelf: 'stretch' },
  bottomText: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  sideText: { flex: 1 },
  topicRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  topic: { flex: 1 },
}));
