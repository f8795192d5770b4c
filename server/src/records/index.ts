export { createRecordsRouter } from './routes';
