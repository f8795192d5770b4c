export { RecordSyncBadges } from './components/RecordSyncBadges';
export { RecordSyncProvider } from './components/RecordSyncProvider';
export { SyncStateChip } from './components/SyncStateChip';
export { ReportSyncScreen } from './screens/ReportSyncScreen';
