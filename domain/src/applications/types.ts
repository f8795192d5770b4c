import type { SlotPosition } from '../common';
import type { Match, SlotSide, TeamMatchRecord } from '../matches';
import type { TeamSummary } from '../teams';
import type { UserSummary } from '../users';
import type { ApplicationKind } from './schemas';

export type ApplicationStatus =
  'pending' | 'approved' | 'rejected' | 'withdrawn' | 'participated' | 'no_show';

/** `declined` and `removed` are the approver's decisions. The others are automatic. */
export type RejectionReason =
  | 'declined'
  | 'removed'
  | 'no_space'
  | 'opponent_chosen'
  | 'applications_closed'
  | 'joined_team'
  | 'match_started'
  | 'match_cancelled';

export type Application = {
  id: string;
  matchId: string;
  userId: string;
  kind: ApplicationKind;
  teamId: string | null;
  slotId: string | null;
  side: SlotSide;
  /** Null for a team, and for a pending player who accepts any slot. */
  position: SlotPosition | null;
  status: ApplicationStatus;
  rejectionReason: RejectionReason | null;
  createdAt: string;
};

export type AttendanceCounts = { playedCount: number; noShowCount: number };

/** An application as its approver sees it. */
export type ApplicationDetail = Application & {
  user: UserSummary & AttendanceCounts;
  team: TeamSummary | null;
};

export type InvitationStatus = 'sent' | 'accepted' | 'declined' | 'withdrawn' | 'expired';

export type MatchInvitation = {
  id: string;
  matchId: string;
  teamId: string;
  team: TeamSummary;
  status: InvitationStatus;
  createdAt: string;
};

/** Everything that the rules read. `applications` and `invitations` are newest first. */
export type MatchState = { match: Match; applications: Application[]; invitations: MatchInvitation[] };

export type MatchViewer = {
  userId: string;
  /** The team that the user leads in the match's sport. */
  ledTeam: TeamSummary | null;
};

export type MatchAction =
  | 'applyAsPlayer'
  | 'applyAsMercenary'
  | 'applyAsTeam'
  | 'answerInvitation'
  | 'withdraw'
  | 'manage'
  | 'manageSlots'
  | 'edit'
  | 'invite'
  | 'confirm'
  | 'cancel'
  | 'markAttendance'
  | 'enterScore'
  | 'hostAgain'
  | 'openChat'
  | 'openFormation'
  | 'record';

/** `hidden`: the user's role excludes the action. `disabled`: the state of the match does. */
export type ActionRefusal = { availability: 'hidden' | 'disabled'; code: string; message: string };
export type ActionPermission = { availability: 'enabled' } | ActionRefusal;
export type MatchActions = Record<MatchAction, ActionPermission>;

/** A match as one signed-in user sees it. */
export type MatchDetail = Match & {
  viewer: MatchViewer;
  actions: MatchActions;
  /** The viewer's active application, or else their latest one. */
  myApplication: Application | null;
  /** The applications that the viewer decides or marks attendance for, oldest first. */
  applications: ApplicationDetail[];
  /** For the host, the latest invitation to each team. For an invited leader, their team's. */
  invitations: MatchInvitation[];
  /** The other side's team, for a participant in a team match or a leader invited to it. */
  opponent: { team: TeamSummary; record: TeamMatchRecord } | null;
};
