import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceButton } from '@/components/ChoiceButton';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { spacing } from '@/theme';
import { formatInterval } from '@/vocab/dueDates';
import { type Grade, GRADE_COLORS, GRADE_LABELS, GRADES, type Schedule } from '@/vocab/savedWord';

import { getNextIntervalDays } from '../scheduleReview';

interface GradeButtonsProps {
  schedule: Schedule;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ schedule, onGrade }: GradeButtonsProps): ReactNode {
  return (
    <DoubleTapGuard style={styles.row}>
      {GRADES.map((grade) => {
        const interval = formatInterval(getNextIntervalDays(schedule, grade));
        return (
          <ChoiceButton
            key={grade}
            aria-label={`${GRADE_LABELS[grade]}, ${interval}`}
            onPress={() => onGrade(grade)}
          >
            <AppText
              variant="bodyStrong"
              color={GRADE_COLORS[grade]}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {GRADE_LABELS[grade]}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
              {interval}
            </AppText>
          </ChoiceButton>
        );
      })}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
