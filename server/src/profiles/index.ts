export { deleteAvatar } from './queries';
export { createProfilesRouter } from './routes';
