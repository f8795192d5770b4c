import type { SlotPosition, Sport } from '../common';
import type { Stadium } from '../stadiums';
import type { TeamSummary } from '../teams';
import type { UserSummary } from '../users';
import type { MatchScore, MatchType, SlotSide } from './schemas';

export type MatchStatus = 'open' | 'full' | 'confirmed' | 'in_progress' | 'finished' | 'cancelled';

/** What a match card shows. Guests receive it, so it holds no user id, nickname or notes. */
export type MatchSummary = {
  id: string;
  type: MatchType;
  sport: Sport;
  status: MatchStatus;
  startAt: string;
  endAt: string;
  durationMin: number;
  stadiumId: string;
  stadium: Stadium;
  homeTeam: TeamSummary | null;
  awayTeam: TeamSummary | null;
  capacity: number;
  openSlotCount: number;
  /** The distinct positions of the empty slots, from `GK` to `ANY`. */
  neededPositions: SlotPosition[];
  isAcceptingApplications: boolean;
  feeNote: string;
  score: MatchScore | null;
};

export type Slot = {
  id: string;
  matchId: string;
  side: SlotSide;
  position: SlotPosition;
  isMercenary: boolean;
  filledBy: string | null;
  /** The user whom `filledBy` identifies. */
  player: UserSummary | null;
};

export type Match = MatchSummary & {
  hostUserId: string;
  host: UserSummary;
  homeTeamId: string | null;
  awayTeamId: string | null;
  awayLeaderId: string | null;
  /** The current members of each team, leaders included. */
  homeMemberIds: string[];
  awayMemberIds: string[];
  slots: Slot[];
  notes: string;
  cancelledAt: string | null;
};

/** A scored match from one team's point of view. */
export type TeamResult = {
  matchId: string;
  startAt: string;
  timeZone: string;
  opponent: TeamSummary;
  goalsFor: number;
  goalsAgainst: number;
  outcome: 'win' | 'draw' | 'loss';
};

export type TeamMatchRecord = {
  winCount: number;
  drawCount: number;
  lossCount: number;
  /** The last five results, newest first. */
  recentResults: TeamResult[];
};
