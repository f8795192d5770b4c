import type { AttendanceCounts } from '../applications';
import type { Team } from '../teams';
import type { User, UserSummary } from '../users';

/** What any signed-in player can read about a player. It has no email, record or health data. */
export type PlayerProfile = UserSummary &
  Pick<User, 'homeRegion' | 'isFreeAgent' | 'createdAt'> &
  AttendanceCounts & {
    teams: Team[];
    /** Whether the reader has blocked this player. */
    isBlocked: boolean;
  };
