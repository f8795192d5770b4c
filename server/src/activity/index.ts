export { createActivityRouter } from './routes';
