import type { ActivePlanStatus } from '@/domain/study-plan/plan-status';

import type { Tone } from './theme';

export const PLAN_BADGES: Record<ActivePlanStatus['kind'], { label: string; tone: Tone }> = {
  'on-track': { label: 'On track', tone: 'primary' },
  behind: { label: 'Behind', tone: 'accent' },
  paused: { label: 'Paused', tone: 'neutral' },
};
