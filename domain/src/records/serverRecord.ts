import { z } from 'zod';

import { idSchema } from '../common';
import { matchRecordSchema } from './matchRecord';

/** What a report shows of its match. The phone stores it with the record, for offline use. */
export type RecordMatchLabel = { stadiumName: string; timeZone: string };

export const recordUploadSchema = matchRecordSchema.safeExtend({
  /** The `healthSyncConsentId` that the phone had seen when the record arrived. The first upload sets it. */
  consentId: idSchema.nullable().default(null),
});
export type RecordUpload = z.infer<typeof recordUploadSchema>;

/** A record as the API returns it. */
export type ServerRecord = RecordUpload & {
  userId: string;
  matchLabel: RecordMatchLabel | null;
  syncState: 'synced';
  /** True while the server holds the record's samples. */
  healthIncluded: boolean;
  /** How many times the user has deleted the server's copy of the samples. */
  sampleDeletionCount: number;
  createdAt: string;
};

export const linkRecordSchema = z.object({ matchId: idSchema.nullable() });

export const sampleUploadOptionsSchema = z.object({
  /** The opt-in that permits this upload, so that a delayed request cannot succeed under a later one. */
  consentId: idSchema.optional(),
  /** Marks an upload that the user requested. Only such an upload can follow a deletion. */
  restore: z.stringbool().optional(),
  /** `sampleDeletionCount` at the time of that request, so that its retry cannot undo a later deletion. */
  deletionCount: z.coerce.number().int().min(0).optional(),
});
export type SampleUploadOptions = z.infer<typeof sampleUploadOptionsSchema>;
