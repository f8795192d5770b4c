export { createHealthRouter } from './routes';
