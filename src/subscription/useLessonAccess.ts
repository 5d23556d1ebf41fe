import type { Lesson } from '@/api/types';
import { useIsOnline } from '@/device/connectivity';

import type { EntitlementStatus } from './entitlement';
import { useEntitlementRefresh, useEntitlementStatus } from './useEntitlement';

type LessonAccess = 'granted' | 'checking' | 'needsConnection' | 'needsSubscription';

export function isLessonLocked(
  lesson: Pick<Lesson, 'isPreview'>,
  status: EntitlementStatus,
): boolean {
  return !lesson.isPreview && status !== 'active';
}

export function useLessonAccess(lesson: Pick<Lesson, 'isPreview'>): LessonAccess {
  const status = useEntitlementStatus();
  const isOnline = useIsOnline();
  const { hasRefreshSettled } = useEntitlementRefresh(status === 'unconfirmed');

  if (!isLessonLocked(lesson, status)) return 'granted';
  if (status === 'inactive') return 'needsSubscription';
  if (!isOnline) return 'needsConnection';
  return hasRefreshSettled ? 'needsSubscription' : 'checking';
}
