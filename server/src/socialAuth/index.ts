export { createConfiguredProvider, createOidcProvider } from './oidcProvider';
export { deleteSocialGrants } from './queries';
export { createSocialAuthRouter } from './routes';
export { CALLBACK_PATH, confirmSocialIdentity, purgeExpiredSocialSignIns } from './service';
