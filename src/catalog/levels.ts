import type { Level } from '@/api/types';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const satisfies Level[];

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};
