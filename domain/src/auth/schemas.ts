import { z } from 'zod';

import { countCodePoints, createTextSchema } from '../common';
import type { SessionTokens } from '../sessions';
import type { User } from '../users';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = createTextSchema({ maxLength: 254, requiredMessage: 'Enter your email address.' })
  .toLowerCase()
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>".]+$/, 'Enter an email address like you@example.com.');

/** NFKC makes a password match whichever keyboard typed it. */
export const passwordSchema = z
  .string('Enter your password.')
  .normalize('NFKC')
  .min(1, 'Enter your password.')
  .refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  );

export const newPasswordSchema = passwordSchema.refine(
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const registrationSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export type AuthResult = SessionTokens & { user: User };

/** The optional sign-in features that the server has configured. */
export type AuthOptions = {
  /** Null when social sign-in is not configured. */
  socialProviderName: string | null;
  isPasswordResetAvailable: boolean;
};
