import type { TeamResult } from '@nearpost/domain';

import type { ChipContent } from '@/components/ui/Chip';

export const OUTCOME_CHIPS: Record<TeamResult['outcome'], ChipContent> = {
  win: { label: 'Won', tone: 'primary' },
  draw: { label: 'Drew', tone: 'neutral' },
  loss: { label: 'Lost', tone: 'danger' },
};
