export { TeamPickerSheet } from './components/TeamPickerSheet';
export { TeamRecordSummary } from './components/TeamRecordSummary';
export { TeamRow } from './components/TeamRow';
export { useMyTeams, useTeam, useTeamListings, useTeamRecord, useUpcomingTeamMatches } from './hooks';
export { useTeamDescription } from './useTeamDescription';
export { SPORT_OPTIONS } from './sportOptions';
export { TeamRecordTiles } from './components/TeamRecordTiles';
export { TeamResultList } from './components/TeamResultList';
