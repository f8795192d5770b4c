import { createSimulatedWatch } from '../../../../dev/watch/simulatedWatch';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { buildRecord, buildSamples, countServerRows } from '../../../../server/testing/factories/records';
import { createHeadlessPhone, createPlayerHttpClient } from '../../../testing/headlessPhone';
import { setUpServer } from '../../../testing/setUpServer';
import { createRecordDatabaseOpener } from '../../../testing/sqlJsRecordDatabase';

const server = setUpServer();

/** Simulates process death: after `operationLimit` calls to the wrapped objects, no call has any effect. */
function createCrashSimulator(operationLimit: number) {
  let operationCount = 0;
  const hasCrashed = () => operationCount > operationLimit;

  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        operationCount += 1;
        if (hasCrashed()) throw new Error('The process has ended');
        return method(...parameters);
      },
    ]);
    return Object.fromEntries(entries);
  }
  return { wrapMethods, hasCrashed };
}

/** Imports and uploads a record until the crash, then returns a phone that has restarted with the same storage. */
async function runUntilCrash(player: TestPlayer, operationLimit: number) {
  const { wrapMethods, hasCrashed } = createCrashSimulator(operationLimit);
  const watch = createSimulatedWatch();
  const database = await createRecordDatabaseOpener()();
  await createHeadlessPhone(server, player, { openDatabase: async () => database }).waitForSignIn();
  const phone = createHeadlessPhone(server, player, {
    watch: { ...watch, gateway: wrapMethods(watch.gateway) },
    openDatabase: async () => wrapMethods(database),
    api: wrapMethods(createPlayerHttpClient(server, player)),
  });
  const record = await phone.receiveRecord(buildRecord());
  await phone.synchronize();

  // SQLite discards a transaction that was open at the crash. The savepoint opens one if none was.
  await database.execAsync('SAVEPOINT crash; ROLLBACK');
  const restartedPhone = createHeadlessPhone(server, player, { watch, openDatabase: async () => database });
  return { record, restartedPhone, hasCrashed: hasCrashed() };
}

it('loses and duplicates nothing after a crash at any SQL statement, inbox call or request', async () => {
  const player = await createPlayer(server, { healthSyncConsent: true });

  for (let operationLimit = 0; ; operationLimit += 1) {
    await server.pool.query('DELETE FROM records');
    const { record, restartedPhone, hasCrashed } = await runUntilCrash(player, operationLimit);
    if (!hasCrashed) break;

    await restartedPhone.importer.importInbox();
    await restartedPhone.synchronize();

    expect(await restartedPhone.readRecords()).toMatchObject([
      { ...record, syncState: 'synced', healthIncluded: true },
    ]);
    expect(await restartedPhone.readSamples(record)).toEqual(buildSamples());
    expect(await restartedPhone.watch.gateway.listInboxEntryIds()).toEqual([]);
    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 1 });
  }
  expect.hasAssertions();
});
