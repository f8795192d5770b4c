import { z } from 'zod';

import { idSchema, type Sport } from '../common';
import type { MatchRecord } from './matchRecord';

/** What a report shows of its match. The phone stores it with the record, for offline use. */
export type RecordMatchLabel = {
  stadiumName: string;
  timeZone: string;
  sport: Sport;
  homeTeamName: string | null;
  awayTeamName: string | null;
};

/** A record as the API returns it. */
export type ServerRecord = MatchRecord & {
  userId: string;
  matchLabel: RecordMatchLabel | null;
  syncState: 'synced';
  /** True while the server holds the record's samples. */
  healthIncluded: boolean;
};

export const linkRecordSchema = z.object({ matchId: idSchema.nullable() });
export type LinkRecordInput = z.infer<typeof linkRecordSchema>;

/** `restore` marks an upload that the user requested after deleting the server's copy. */
export const uploadSamplesQuerySchema = z.object({ restore: z.stringbool().default(false) });
