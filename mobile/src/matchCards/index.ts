export { MatchCard } from './components/MatchCard';
export { getMatchStatusChip, getMatchTitle } from './labels';
