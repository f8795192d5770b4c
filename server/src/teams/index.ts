export { insertTeamMember, selectTeamMemberIds, selectTeamMembers, selectUserTeamId } from './memberQueries';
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
export { createTeam, getTeamDetail, replaceTeamLogo } from './service';
