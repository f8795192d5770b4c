export { TeamPickerSheet } from './components/TeamPickerSheet';
export { TeamRecordSummary } from './components/TeamRecordSummary';
export { TeamRecordTiles } from './components/TeamRecordTiles';
export { TeamResultList } from './components/TeamResultList';
export { TeamRow } from './components/TeamRow';
export { useMyTeams, useTeam, useTeamListings, useTeamRecord, useUpcomingTeamMatches } from './hooks';
export { OUTCOME_CHIPS } from './labels';
export { SPORT_OPTIONS } from './sportOptions';
export { useTeamDescription } from './useTeamDescription';
