import type { ReactNode } from 'react';

import { getNextIntervalDays } from '../scheduleReview';
import { AppText } from '@/components/AppText';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { PressableSurface } from '@/components/PressableSurface';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';
import { formatInterval } from '@/vocab/dueDates';
import { type Grade, GRADE_COLORS, GRADE_LABELS, GRADES, type Schedule } from '@/vocab/savedWord';

export const GRADE_BUTTON_HEIGHT = 64;

interface GradeButtonsProps {
  schedule: Schedule;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ schedule, onGrade }: GradeButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <DoubleTapGuard style={styles.row}>
      {GRADES.map((grade) => {
        const interval = formatInterval(getNextIntervalDays(schedule, grade));
        return (
          <PressableSurface
            key={grade}
            aria-label={`${GRADE_LABELS[grade]}, ${interval}`}
            onPress={() => onGrade(grade)}
            style={styles.button}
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
          </PressableSurface>
        );
      })}
    </DoubleTapGuard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: GRADE_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    boxShadow: shadows.control,
  },
}));
