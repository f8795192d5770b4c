import { addLocalDays } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { startCachePersistence } from '@/api/cachePersistence';
import { createQueryClient } from '@/api/queryClient';
import { discoveryKeys } from '@/discovery/queryKeys';

import { createMatch } from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { buildRecord, buildSamples, countServerRows } from '../../../../server/testing/factories/records';
import { pressButton, returnToForeground } from '../../../testing/actions';
import { createHeadlessPhone } from '../../../testing/headlessPhone';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';
import { launchWithWatch, openReports, openReportSync } from './syncActions';

const server = setUpServer();
const HEART_RATE_CHART = { name: /^Heart rate chart/ };

async function readAsyncStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([_key, value]) => value).join('');
}

/** Persists the query cache that browsing 60 dates with 40 matches each leaves behind. */
async function cacheBrowsedDates(player: TestPlayer) {
  const match = await createMatch(server, player);
  const queryClient = createQueryClient();
  const persistence = await startCachePersistence(queryClient, player.id);
  for (let dayIndex = 0; dayIndex < 60; dayIndex += 1) {
    const queryKey = discoveryKeys.matches({
      date: addLocalDays('2030-01-01', dayIndex),
      region: match.stadium.region,
    });
    queryClient.setQueryData(queryKey, {
      pages: [{ items: Array(40).fill(match), nextCursor: null }],
      pageParams: [null],
    });
  }
  await waitFor(async () => expect((await readAsyncStorage()).length).toBeGreaterThan(500_000));
  persistence.stopSaving();
}

it('keeps a record in the inbox while the database is full, and imports it later', async () => {
  const { watch, services } = await launchWithWatch(server, await createPlayer(server));
  await openReportSync();
  await screen.findByText('No records yet');
  const database = await services.openRecordDatabase();
  await database.execAsync('PRAGMA max_page_count = 1');

  await act(async () => watch.addRecord({ record: buildRecord(), samples: buildSamples(5400) }));
  await screen.findByText(/^1 watch record couldn’t be saved yet/);
  expect(await watch.gateway.listInboxEntryIds()).toHaveLength(1);
  await database.execAsync('PRAGMA max_page_count = 100000');
  await returnToForeground();

  expect(await screen.findByText('1 synced')).toBeOnTheScreen();
  expect(await watch.gateway.listInboxEntryIds()).toEqual([]);
});

it('recovers the samples from the watch after a reinstall with consent off', async () => {
  const player = await createPlayer(server);
  const previousInstall = createHeadlessPhone(server, player);
  const record = await previousInstall.receiveRecord();
  await previousInstall.synchronize();
  await launchApp(server, {
    player,
    device: createTestDevice(server, { watchGateway: previousInstall.watch.gateway }),
  });
  await openReports();
  await pressButton(/1 goal/);
  await screen.findByRole('heading', { name: 'Segment 1' });

  await act(async () => previousInstall.watch.sendAgain(record.id));

  expect(await screen.findByRole('img', HEART_RATE_CHART)).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Synced · Health data not uploaded' });
  expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
});

it('opens 30 reports of 5,400 samples after a restart, with under 1 MB in AsyncStorage', async () => {
  const player = await createPlayer(server);
  await cacheBrowsedDates(player);
  const records = Array.from({ length: 30 }, () => buildRecord());
  const app = await launchApp(server, { player });
  for (const record of records)
    app.watch.addRecord({ record, samples: buildSamples(5400), ownerId: player.id });
  await waitFor(async () => expect(await app.watch.gateway.listInboxEntryIds()).toEqual([]));
  await app.setOnline(false);

  for (const record of records) {
    await app.restartApp({ path: `/reports/${record.id}` });
    expect(await screen.findByRole('img', HEART_RATE_CHART)).toBeOnTheScreen();
  }

  const storedText = await readAsyncStorage();
  expect(Buffer.byteLength(storedText)).toBeLessThan(1_000_000);
  expect(storedText.match(/heartRates|latitudes|sprintCount/g)).toBeNull();
}, 300_000);
