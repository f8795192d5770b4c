import type { ServerRecord } from './serverRecord';

/** A record's id, and the fields that can change after its upload. */
export type RecordState = Pick<ServerRecord, 'id' | 'matchId' | 'healthIncluded' | 'sampleDeletionCount'>;

/** `checksum` is the SHA-256 of `serializeRecordStates` for all of the user's records, in hexadecimal. */
export type RecordChecksum = { checksum: string };

/** The result does not depend on the order of `states`. Installed apps depend on its format. */
export function serializeRecordStates(states: readonly RecordState[]): string {
  return states
    .map(
      ({ id, matchId, healthIncluded, sampleDeletionCount }) =>
        `${id},${matchId},${healthIncluded},${sampleDeletionCount}`,
    )
    .sort()
    .join('\n');
}
