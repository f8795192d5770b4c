import type { MatchRecord, SampleSeries, User } from '@nearpost/domain';

import { createHttpClient } from '@/api/httpClient';
import { selectSamples, selectVisibleRecords } from '@/records';
import { RecordStore } from '@/records/store/recordStore';
import { InboxImporter } from '@/records/watch/inboxImporter';
import { SyncEngine } from '@/recordSync/engine/syncEngine';

import { createSimulatedWatch } from '../../dev/watch/simulatedWatch';
import type { TestPlayer } from '../../server/testing/factories/players';
import { buildRecord, buildSamples } from '../../server/testing/factories/records';
import { createFakeFileSharer } from './fakeFileSharer';
import { createRecordDatabaseOpener } from './sqlJsRecordDatabase';

export function createPlayerHttpClient(server: { url: string }, { accessToken }: TestPlayer) {
  return createHttpClient(server.url, {
    getAccessToken: () => accessToken,
    renewAccessToken: async () => accessToken,
  });
}

/** A signed-in phone's record store, importer and sync engine, without React. It syncs only on request. */
export function createHeadlessPhone(
  server: { url: string },
  player: TestPlayer,
  {
    watch = createSimulatedWatch(),
    openDatabase = createRecordDatabaseOpener(),
    api = createPlayerHttpClient(server, player),
  } = {},
) {
  const store = new RecordStore(openDatabase);
  const importer = new InboxImporter(store, watch.gateway);

  async function setUser({ id, healthSyncConsentId }: User) {
    if (healthSyncConsentId) await importer.saveKnownConsent(id, healthSyncConsentId).catch(() => undefined);
  }

  const signIn = setUser(player);
  const engine = new SyncEngine({
    store,
    fileSharer: createFakeFileSharer(),
    api,
    userId: player.id,
    setUser,
  });

  return {
    watch,
    store,
    importer,
    engine,
    /** Resolves once the phone has stored the opt-in of `player`, if there is one. */
    waitForSignIn: () => signIn,
    async receiveRecord(record: MatchRecord = buildRecord(), samples: SampleSeries | null = buildSamples()) {
      await signIn;
      watch.addRecord({ record, samples, ownerId: player.id });
      await importer.importInbox();
      return record;
    },
    /** Runs the engine until no task is due. */
    async synchronize() {
      const stopEngine = engine.start();
      await engine.synchronize();
      stopEngine();
    },
    readRecords: () => store.read((database) => selectVisibleRecords(database, player.id)),
    readSamples: (record: { id: string }) => store.read((database) => selectSamples(database, record.id)),
  };
}

export type HeadlessPhone = ReturnType<typeof createHeadlessPhone>;
