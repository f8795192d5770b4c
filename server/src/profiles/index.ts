export { createProfilesRouter } from './routes';
