export { uploadRecord } from './api';
export { RecordsProvider } from './components/RecordsProvider';
export * from './hooks';
export { recordKeys } from './queryKeys';
export { useRecordServices } from './recordsContext';
export { selectSamples, selectVisibleRecord, selectVisibleRecords } from './store/recordQueries';
export type { RecordStore } from './store/recordStore';
export {
  clearHealthIncluded,
  deleteStoredRecord,
  enqueueSyncTask,
  insertSamples,
  saveServerRecord,
} from './store/recordWrites';
export type * from './types';
export { useWatchStatus } from './watch/hooks';
export type { ImportFailure } from './watch/inboxImporter';
