export { createAccountDeletionRouter } from './routes';
