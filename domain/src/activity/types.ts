import type { Application, ApplicationDetail } from '../applications';
import type { MatchSummary, TeamSide } from '../matches';

/** How the team's part in a match ended without its playing. */
export type TeamExitReason =
  'withdrawn' | 'removed' | 'invitation_declined' | 'invitation_withdrawn' | 'invitation_expired';

/** One match in My Activity, with every way in which it concerns the user. */
export type ActivityItem = {
  match: MatchSummary;
  isHost: boolean;
  /** The side of the user's own team. Null if they joined it after the match. */
  teamSide: TeamSide | null;
  /** The user's active application, or else their latest one. Null when their own team plays. */
  application: Application | null;
  /** An unanswered invitation to the team that the user leads. */
  invitationId: string | null;
  /** The latest one of the user's team; an invitation counts only for its leader. Null when the team plays. */
  teamExitReason: TeamExitReason | null;
  /** How many applications await the user's decision. */
  pendingCount: number;
  /** The oldest few of those applications. */
  pendingApplications: ApplicationDetail[];
};
