import { RESET_CODE_LIFETIME_MINUTES } from '@nearpost/domain';

import type { Email } from '../context';

const FOOTER = 'If you didn’t ask for this, you can ignore this email. Nothing has changed.';

export function buildResetCodeEmail(to: string, code: string): Email {
  return {
    to,
    subject: 'Reset your Nearpost password',
    text: [
      `Your Nearpost code is ${code}`,
      `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      FOOTER,
    ].join('\n\n'),
  };
}

export function buildSocialAccountEmail(to: string, providerName: string): Email {
  return {
    to,
    subject: 'How to sign in to Nearpost',
    text: [
      `Your Nearpost account has no password to reset. Open the app and choose “Continue with ${providerName}”.`,
      FOOTER,
    ].join('\n\n'),
  };
}
