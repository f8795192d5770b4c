export { RecordSyncBadges } from './components/RecordSyncBadges';
export { RecordSyncProvider } from './components/RecordSyncProvider';
export { SyncStateChip } from './components/SyncStateChip';
export { useHealthConsent } from './hooks';
export { ReportSyncScreen } from './screens/ReportSyncScreen';
