import { z } from 'zod';

/** The deep link path at which the app receives the result of a social sign-in. */
export const SOCIAL_REDIRECT_PATH = 'auth/callback';

/** The values of that deep link's `error` parameter, with the text that the app shows for each. */
export const SOCIAL_ERROR_MESSAGES = {
  cancelled: 'Sign-in was cancelled. Nothing has changed.',
  email_unverified: 'That account has no verified email address. Verify it, then try again.',
  provider_error: 'We couldn’t check that account. Try again.',
};
export type SocialErrorCode = keyof typeof SOCIAL_ERROR_MESSAGES;

export const socialStartSchema = z.object({
  redirectUri: z.string().max(500),
  /** The S256 challenge of RFC 7636. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
});
export type SocialStart = z.infer<typeof socialStartSchema>;

export type SocialAuthorization = { authorizationUrl: string };

/** Proves that this app completed a social sign-in. It can be used once. */
export const socialGrantSchema = z.object({
  code: z.string().min(1).max(200),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type SocialGrant = z.infer<typeof socialGrantSchema>;
