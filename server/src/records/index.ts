export { eraseUserRecords } from './queries';
export { createRecordsRouter } from './routes';
