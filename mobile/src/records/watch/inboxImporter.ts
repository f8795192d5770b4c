import { parseWatchRecordPayload } from '@nearpost/domain';
import { createStore } from 'zustand';

import { Mutex } from '@/lib/mutex';
import type { WatchGateway } from '@/services';

import { upsertKnownConsent } from '../store/knownConsents';
import type { RecordStore } from '../store/recordStore';
import { saveWatchRecord } from '../store/recordWrites';

/** Why an entry is still in the inbox. */
export type ImportFailure = 'malformed' | 'newer_version' | 'storage_error';

/** Moves records from the watch gateway's inbox to the record store. */
export class InboxImporter {
  /** The failures of the last import, one for each entry. */
  readonly failures = createStore<ImportFailure[]>(() => []);
  private readonly mutex = new Mutex();

  constructor(
    private readonly store: RecordStore,
    private readonly gateway: WatchGateway,
  ) {}

  /** Never rejects: an entry that cannot be imported stays in the inbox for the next call. */
  importInbox(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const failures = await this.importEntries().catch((): ImportFailure[] => ['storage_error']);
      this.failures.setState(failures, true);
    });
  }

  /** Makes the opt-in `consentId` cover the records of `userId` that reach the inbox from now on. */
  saveKnownConsent(userId: string, consentId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const earlierEntryIds = await this.gateway.listInboxEntryIds();
      await this.store.write((database) =>
        upsertKnownConsent(database, { userId, consentId, earlierEntryIds }),
      );
    });
  }

  /** Only the user may ask for this, because it deletes entries that were never imported. */
  async discardMalformedEntries(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      for (const entryId of await this.gateway.listInboxEntryIds()) {
        const { status } = parseWatchRecordPayload(await this.gateway.readInboxEntry(entryId));
        if (status === 'malformed') await this.gateway.deleteInboxEntry(entryId);
      }
    });
    await this.importInbox();
  }

  private async importEntries(): Promise<ImportFailure[]> {
    const failures: ImportFailure[] = [];
    for (const entryId of await this.gateway.listInboxEntryIds()) {
      const failure = await this.importEntry(entryId).catch((): ImportFailure => 'storage_error');
      if (failure) failures.push(failure);
    }
    return failures;
  }

  private async importEntry(entryId: string): Promise<ImportFailure | null> {
    const parsed = parseWatchRecordPayload(await this.gateway.readInboxEntry(entryId));
    if (parsed.status !== 'valid') return parsed.status;

    await this.store.write((database) => saveWatchRecord(database, entryId, parsed.payload, new Date()));
    // Only after the commit. If the app ends in between, the next import finds a duplicate.
    await this.gateway.deleteInboxEntry(entryId);
    return null;
  }
}
