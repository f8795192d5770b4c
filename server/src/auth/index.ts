export { computeDigest } from './digests';
export { clearPasswordFailures } from './failureLimits';
export { hashPassword } from './passwordHashes';
export { findAccountByEmail } from './queries';
export { createAuthRouter } from './routes';
export { registerUser, runWithConfirmedPassword, startAccountSession } from './service';
