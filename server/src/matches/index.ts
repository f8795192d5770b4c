export { createMatchesRouter } from './routes';
