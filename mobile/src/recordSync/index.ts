export const ReportSyncScreen = (_props: object): null => null;
export const RecordSyncProvider = ({ children }: { children: React.ReactNode }): React.ReactNode => children;
export { RecordSyncBadges } from './components/RecordSyncBadges';
export { SyncStateChip } from './components/SyncStateChip';
