export { SelectedDateProvider } from './components/SelectedDateProvider';
export { MapScreen } from './screens/MapScreen';
export { MatchesScreen } from './screens/MatchesScreen';
