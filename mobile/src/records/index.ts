export { uploadRecord } from './api';
export { RecordsProvider } from './components/RecordsProvider';
export * from './hooks';
export { deleteLocalRecord, type RecordStorage } from './localDeletion';
export { recordKeys } from './queryKeys';
export { useRecordServices } from './recordsContext';
export {
  selectRecordStates,
  selectSamples,
  selectVisibleRecord,
  selectVisibleRecords,
} from './store/recordQueries';
export { clearHealthIncluded, enqueueSyncTask, insertSamples, saveServerRecord } from './store/recordWrites';
export type * from './types';
export { useImportFailures, useWatchStatus } from './watch/hooks';
export type { ImportFailure } from './watch/inboxImporter';
