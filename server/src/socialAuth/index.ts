export { createSocialAuthRouter } from './routes';
