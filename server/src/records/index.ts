export { eraseUserRecords } from './queries';
export { createRecordsRouter } from './routes';
export { uploadSamples } from './sampleService';
export { createRecord } from './service';
