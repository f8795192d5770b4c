export { selectAttendanceCounts } from './attendanceQueries';
export { settleDueMatches } from './deadlines';
export { closeTeamMemberApplications, withdrawApplication, withdrawPlayerApplications } from './departures';
export { closeInvitations, selectInvitedLeaderIds } from './invitationQueries';
export { inviteTeam } from './invitationService';
export { getMatchDetail } from './matchDetail';
export { getMatchState, lockMatchState } from './matchState';
export {
  selectApplicationDetails,
  selectPendingApplications,
  selectUserApplications,
  updateApplicant,
  updateApplicationStatuses,
} from './queries';
export { notifyRejectedApplicants, rejectApplications, rejectApplicationsWithoutSpace } from './rejections';
export { createApplicationsRouter } from './routes';
export { createApplication, updateApplication } from './service';
