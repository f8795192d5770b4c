export { buildUserSummarySql, getUser, insertUser, lockUserForShare, lockUserForUpdate } from './queries';
export { createUsersRouter } from './routes';
export { updateUser } from './service';
