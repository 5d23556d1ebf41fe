import type { Tone } from '@/api/types';

export const TONES = ['mid', 'low', 'falling', 'high', 'rising'] as const satisfies Tone[];

export const TONE_LABELS: Record<Tone, string> = {
  mid: 'Mid',
  low: 'Low',
  falling: 'Falling',
  high: 'High',
  rising: 'Rising',
};
