import { z } from 'zod';

import { passwordSchema } from '../auth';
import { socialGrantSchema } from '../socialAuth';

export const passwordConfirmationSchema = z.object({ password: passwordSchema });

/** A password account sends its password; a social account sends the grant of a new social sign-in. */
export const reauthenticationSchema = z.union(
  [passwordConfirmationSchema, socialGrantSchema],
  'Confirm that it’s you to delete this account.',
);
export type Reauthentication = z.infer<typeof reauthenticationSchema>;

export type DeletionStatus = { isDeleted: boolean };
