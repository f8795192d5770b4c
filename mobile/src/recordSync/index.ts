export { ImportFailureBanners } from './components/ImportFailureBanners';
export { RecordSyncBadges } from './components/RecordSyncBadges';
export { RecordSyncProvider } from './components/RecordSyncProvider';
export { SyncStateChip } from './components/SyncStateChip';
export { useIsRestoreComplete, useRefreshRecords } from './hooks';
export { ReportSyncScreen } from './screens/ReportSyncScreen';
