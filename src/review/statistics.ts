import { type CountsByDay, getLocalDay } from './ReviewCalendar';

const FORECAST_DAY_COUNT = 7;

interface Statistics {
  reviewedTodayCount: number;
  streakDays: number;
  /** The cards due on each day from today. Today's count includes overdue cards. */
  forecastCounts: number[];
}

/** The days with a review since the last past day that had a due card and no review. */
function countStreakDays(countsByDay: CountsByDay, today: number): number {
  let streakDays = 0;
  let backlogCount = 0;
  for (let day = Math.min(...countsByDay.keys()); day <= today; day++) {
    const { reviewCount = 0, completedCount = 0, pendingCount = 0 } = countsByDay.get(day) ?? {};
    backlogCount += completedCount + pendingCount - reviewCount;
    if (reviewCount > 0) streakDays += 1;
    else if (backlogCount > 0 && day < today) streakDays = 0;
  }
  return streakDays;
}

function buildForecast(countsByDay: CountsByDay, today: number): number[] {
  let overdueCount = 0;
  countsByDay.forEach(({ pendingCount }, day) => {
    if (day < today) overdueCount += pendingCount;
  });
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => {
    const pendingCount = countsByDay.get(today + dayOffset)?.pendingCount ?? 0;
    return dayOffset === 0 ? overdueCount + pendingCount : pendingCount;
  });
}

export function getStatistics(countsByDay: CountsByDay, now: Date): Statistics {
  const today = getLocalDay(now);
  return {
    reviewedTodayCount: countsByDay.get(today)?.reviewCount ?? 0,
    streakDays: countStreakDays(countsByDay, today),
    forecastCounts: buildForecast(countsByDay, today),
  };
}
