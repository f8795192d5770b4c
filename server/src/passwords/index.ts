export { createPasswordsRouter } from './routes';
export { purgeExpiredResetCodes, revokeResetCode } from './service';
export { createSmtpMailer } from './smtpMailer';
