export { createFormationsRouter } from './routes';
