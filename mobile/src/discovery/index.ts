export { MapScreen } from './screens/MapScreen';
export { MatchesScreen } from './screens/MatchesScreen';
export { SelectedDateProvider } from './SelectedDateProvider';
