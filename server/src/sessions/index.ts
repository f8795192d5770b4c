export { authenticateRequest, authenticateToken } from './authentication';
export { deleteUserSessions } from './queries';
export { createSessionsRouter } from './routes';
export { purgeExpiredSessions, startSession } from './service';
export type { Identity } from './tokens';
