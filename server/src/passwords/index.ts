export { createPasswordsRouter } from './routes';
