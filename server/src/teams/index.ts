export { selectTeamMemberIds, selectTeamMembers, selectUserTeamId } from './memberQueries';
export { addTeamMember } from './membership';
export {
  buildTeamSummarySql,
  deleteTeamLogo,
  getTeam,
  lockTeamForShare,
  lockTeamForUpdate,
  selectTeam,
  selectUserTeams,
} from './queries';
export { createTeamsRouter } from './routes';
export { createTeam, getTeamDetail } from './service';
