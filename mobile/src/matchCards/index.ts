export { MatchCard } from './components/MatchCard';
export { getMatchStatusChip } from './labels';
