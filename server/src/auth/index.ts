export { createAuthRouter } from './routes';
export { registerUser } from './service';
