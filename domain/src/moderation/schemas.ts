import { z } from 'zod';

import { createTextSchema, idSchema } from '../common';

const abuseTargetTypeSchema = z.enum(['player', 'team', 'message']);
export type AbuseTargetType = z.infer<typeof abuseTargetTypeSchema>;

const abuseReasonSchema = z.enum(
  ['harassment', 'offensive_content', 'spam', 'impersonation', 'other'],
  'Choose a reason.',
);
export type AbuseReason = z.infer<typeof abuseReasonSchema>;

export const abuseReportSchema = z
  .object({
    targetType: abuseTargetTypeSchema,
    targetId: idSchema,
    reason: abuseReasonSchema,
    details: createTextSchema({ maxLength: 500, isMultiline: true }).default(''),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    message: 'Tell us what happened.',
  });
export type AbuseReportInput = z.input<typeof abuseReportSchema>;
export type AbuseReport = z.infer<typeof abuseReportSchema>;
