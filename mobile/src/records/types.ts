import type { MatchRecord, MatchReport, RecordMatchLabel, RecordSyncState } from '@nearpost/domain';

export type RecordTotals = Pick<
  MatchReport,
  'goalCount' | 'assistCount' | 'playTimeMs' | 'distanceMeters' | 'sprintCount'
>;

/** A record in this phone's database, without its samples. */
export type StoredRecord = MatchRecord & {
  /** Null for a record that anyone who uses this phone can read. */
  ownerId: string | null;
  matchLabel: RecordMatchLabel | null;
  /** Derived from the samples, so it is health data and never leaves the phone. */
  totals: RecordTotals;
  /** When this phone imported or recorded it. Null for a record restored from the server. */
  arrivedAt: string | null;
  /** The opt-in that is known to precede its arrival. Only that one uploads the samples automatically. */
  consentId: string | null;
  syncState: RecordSyncState;
  /** True when this phone holds the samples. */
  hasSamples: boolean;
  /** True while the server holds the samples. */
  healthIncluded: boolean;
  sampleDeletionCount: number;
  /** When the server first stored the record. Null until a server response includes it. */
  serverCreatedAt: string | null;
};

export type NewRecord = { record: MatchRecord; ownerId: string | null; matchLabel: RecordMatchLabel | null };

export type SyncTaskKind = 'upload_record' | 'upload_samples' | 'download_samples';
