export { createModerationRouter } from './routes';
