import { type Sport, SPORT_LABELS, sportSchema } from '@nearpost/domain';

import type { Option } from '@/components/ui/options';

export const SPORT_OPTIONS: Option<Sport>[] = sportSchema.options.map((sport) => ({
  value: sport,
  label: SPORT_LABELS[sport],
}));
