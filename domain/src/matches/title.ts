import type { MatchSummary } from './types';

/** A team match is named after its teams, and a general match after its stadium. */
export function getMatchTitle(match: Pick<MatchSummary, 'homeTeam' | 'awayTeam' | 'stadium'>): string {
  if (!match.homeTeam) return match.stadium.name;
  return match.awayTeam ? `${match.homeTeam.name} v ${match.awayTeam.name}` : match.homeTeam.name;
}
