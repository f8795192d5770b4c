export const MatchDetailScreen = (_props: object): null => null;
export const ManageMatchScreen = (_props: object): null => null;
export { useActivity, useMatch, useSchedule } from './hooks';
