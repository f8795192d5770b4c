import { z } from 'zod';

import { idSchema } from '../common';
import type { MatchRecord } from './matchRecord';

/** What a report shows of its match. The phone stores it with the record, for offline use. */
export type RecordMatchLabel = { stadiumName: string; timeZone: string };

/** A record as the API returns it. */
export type ServerRecord = MatchRecord & {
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
  /** Marks an upload that the user requested. Only such an upload can follow a deletion. */
  restore: z.stringbool().optional(),
  /** `sampleDeletionCount` at the time of that request, so that its retry cannot undo a later deletion. */
  deletionCount: z.coerce.number().int().min(0).optional(),
});
export type SampleUploadOptions = z.infer<typeof sampleUploadOptionsSchema>;
