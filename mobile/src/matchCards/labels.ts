import {
  getApplicationDeadline,
  getCurrentMatchStatus,
  MATCH_STATUS_LABELS,
  type MatchStatus,
  type MatchSummary,
  SHORT_POSITION_LABELS,
} from '@nearpost/domain';

import type { ChipContent } from '@/components/ui/Chip';
import type { Tone } from '@/components/ui/tones';
import { formatCount } from '@/lib/numberFormats';

const STATUS_TONES: Record<MatchStatus, Tone> = {
  open: 'primary',
  full: 'neutral',
  confirmed: 'primary',
  in_progress: 'accent',
  finished: 'neutral',
  cancelled: 'danger',
};

export function getMatchStatusChip(status: MatchStatus): ChipContent {
  return { label: MATCH_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

export function getMatchTypeChip({ type, openSlotCount }: MatchSummary): ChipContent {
  if (type === 'general') return { label: 'General', tone: 'primary' };
  return openSlotCount > 0 ? { label: 'Mercenary', tone: 'accent' } : { label: 'Team', tone: 'primary' };
}

function formatNeededMercenaries({ sport, neededPositions, openSlotCount }: MatchSummary): string {
  if (neededPositions.includes('ANY')) return formatCount(openSlotCount, 'player');
  return neededPositions.map((position) => SHORT_POSITION_LABELS[sport][position]).join(', ');
}

/** Returns null when the match needs nobody. */
function formatVacancies(match: MatchSummary): string | null {
  const needsOpponent = match.type === 'team' && !match.awayTeam;
  if (match.openSlotCount === 0) return needsOpponent ? 'Needs opponent' : null;
  if (match.type === 'general') return `${formatCount(match.openSlotCount, 'spot')} left`;
  return `${needsOpponent ? 'Opponent, ' : ''}${formatNeededMercenaries(match)} needed`;
}

/** Says whom the match needs, or why nobody can apply. */
export function getAvailability(match: MatchSummary, now: Date): { label: string; isOpen: boolean } {
  const status = getCurrentMatchStatus(match, now);
  const vacancies = formatVacancies(match);

  if (match.score) return { label: `Finished ${match.score.home}–${match.score.away}`, isOpen: false };
  if (!vacancies || (status !== 'open' && status !== 'confirmed')) {
    return { label: MATCH_STATUS_LABELS[status], isOpen: false };
  }
  if (!match.isAcceptingApplications || now >= getApplicationDeadline(match)) {
    return { label: 'Applications closed', isOpen: false };
  }
  return { label: vacancies, isOpen: true };
}
