import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { isSameYear } from 'date-fns/isSameYear';

import type { Entitlement } from './entitlement';
import { PLAN_NAMES } from './planTerms';

function formatDate(date: string, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMMM' : 'd MMMM yyyy');
}

export function formatPlanTitle({ active, plan }: Entitlement): string {
  if (!active) return 'Free plan';
  return plan === null ? 'Siang Plus' : `Siang Plus · ${PLAN_NAMES[plan]}`;
}

/** Never says "renews": an Entitlement does not tell whether the learner has cancelled. */
export function describeEntitlement(
  { active, expiresAt, inTrial }: Entitlement,
  now: Date,
): string {
  const undatedDescription = active ? 'Active' : 'Unlock every transcript';
  if (expiresAt === null) return undatedDescription;
  const date = formatDate(expiresAt, now);
  const hasPeriodEnded = isAfter(now, expiresAt);
  if (active && !hasPeriodEnded) return inTrial ? `Free trial ends ${date}` : `Paid until ${date}`;
  if (!active && hasPeriodEnded) return `Siang Plus ended ${date}`;
  return undatedDescription;
}
