export { createConfiguredProvider, createOidcProvider } from './oidcProvider';
export { createSocialAuthRouter } from './routes';
export { CALLBACK_PATH, confirmSocialIdentity, purgeExpiredSocialSignIns } from './service';
