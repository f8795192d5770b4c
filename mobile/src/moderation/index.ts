export { BlockSheet } from './components/BlockSheet';
export { ReportSheet } from './components/ReportSheet';
export { UnblockButton } from './components/UnblockButton';
export { BlockedPlayersScreen } from './screens/BlockedPlayersScreen';
