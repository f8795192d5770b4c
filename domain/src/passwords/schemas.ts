import { z } from 'zod';

import { emailSchema, newPasswordSchema, passwordSchema } from '../auth';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

const RESET_CODE_MESSAGE = `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`;

/** NFKC converts full-width digits. Spaces and hyphens are ignored. */
const resetCodeSchema = z
  .string(RESET_CODE_MESSAGE)
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), RESET_CODE_MESSAGE);

export const resetCodeRequestSchema = z.object({ email: emailSchema });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
