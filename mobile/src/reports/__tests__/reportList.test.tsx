import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { RecordStore } from '@/records/store/recordStore';
import { saveNewRecord } from '@/records/store/recordWrites';
import { InboxImporter } from '@/records/watch/inboxImporter';

import { createPlayer } from '../../../../server/testing/factories/players';
import { buildRecord, buildSamples, createRecord } from '../../../../server/testing/factories/records';
import { failRequests } from '../../../../server/testing/interceptors';
import { pressButton, pressTab } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice, type TestDevice } from '../../../testing/testDevice';

const server = setUpServer();
const path = '/activity?section=reports';

async function openReportsAsGuest(device: TestDevice) {
  await launchApp(server, { device });
  await pressButton('Browse matches as a guest');
  await pressTab('My Activity');
  await pressTab('Reports');
}

it('opens the report of a record that arrives from the watch', async () => {
  const player = await createPlayer(server);
  const { watch } = await launchApp(server, { player, path });
  await screen.findByText('No reports yet');

  await act(async () => watch.addRecord({ record: buildRecord(), ownerId: player.id }));
  await pressButton('1 goal');

  expect(await screen.findByLabelText('Minute 15: Goal')).toBeVisible();
});

it('totals each calendar year separately', async () => {
  const player = await createPlayer(server);
  for (const date of ['2025-06-01', '2026-04-01', '2026-05-01']) {
    await createRecord(player, { startedAt: `${date}T10:00:00.000Z` });
  }

  await launchApp(server, { player, path });

  expect(await screen.findByLabelText('180 minutes played')).toBeVisible();
  expect(await screen.findByLabelText('90 minutes played')).toBeVisible();
});

it('assigns a record to the season of the date at its stadium', async () => {
  const player = await createPlayer(server);
  const device = createTestDevice(server);
  device.services.connectivityMonitor.store.setState({ isOnline: false });
  const record = buildRecord({ matchId: randomUUID(), startedAt: '2025-12-31T11:30:00.000Z' });
  const matchLabel = { stadiumName: 'Eden Park', timeZone: 'Pacific/Auckland' };
  await new RecordStore(device.services.openRecordDatabase).write((database) =>
    saveNewRecord(database, { record, ownerId: player.id, matchLabel }, null, new Date()),
  );

  await launchApp(server, { player, device, path });

  expect(await screen.findByRole('heading', { name: '2026 season' })).toBeVisible();
});

it('restores a record from another phone on pull to refresh', async () => {
  const player = await createPlayer(server);
  await createRecord(player, { source: 'watch' });
  await launchApp(server, { player, path });
  await screen.findByText('Watch recording');
  await createRecord(player, { source: 'phone' });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Phone recording')).toBeVisible();
});

it('does not report an empty account until a restore has succeeded', async () => {
  failRequests(server, /^GET \/records/);

  await launchApp(server, { player: await createPlayer(server), path });

  expect(await screen.findByRole('heading', { name: 'No reports on this phone' })).toBeVisible();
});

it('reports a watch record that cannot be imported', async () => {
  const device = createTestDevice(server);
  device.watch.addInboxEntry('{');

  await openReportsAsGuest(device);

  expect(await screen.findByText(/^1 watch record couldn’t be read/)).toBeVisible();
});

it('shows a guest only the records without an owner', async () => {
  const device = createTestDevice(server);
  device.watch.addRecord({
    record: buildRecord({ source: 'phone' }),
    ownerId: (await createPlayer(server)).id,
  });
  device.watch.addRecord({ record: buildRecord({ source: 'watch' }), ownerId: null });

  await openReportsAsGuest(device);

  expect(await screen.findByText('Watch recording')).toBeVisible();
  expect(screen.queryByText('Phone recording')).toBeNull();
});

it('lets a guest read the report of a record without an owner', async () => {
  const device = createTestDevice(server);
  device.watch.addRecord({ record: buildRecord(), samples: buildSamples(), ownerId: null });
  await openReportsAsGuest(device);

  await pressButton('Watch recording');

  expect(await screen.findByRole('img', { name: /^Heart rate chart/ })).toBeVisible();
});

it('counts a record without an owner toward no season', async () => {
  const device = createTestDevice(server);
  device.watch.addRecord({ record: buildRecord(), ownerId: null });

  await launchApp(server, { player: await createPlayer(server), device, path });

  await screen.findByText('Watch recording');
  expect(screen.queryByRole('heading', { name: /season/ })).toBeNull();
});

it('says that heart rate needs Wear OS on a phone without watch support', async () => {
  const device = createTestDevice(server);
  device.watch.setSwitches({ isPhoneSupported: false });

  await launchApp(server, { player: await createPlayer(server), device, path });

  expect(await screen.findByText(/need a Wear OS watch and an Android phone/)).toBeVisible();
});

it('reads no samples to list and total 500 records', async () => {
  const player = await createPlayer(server);
  const device = createTestDevice(server);
  const { openRecordDatabase, watchGateway, connectivityMonitor } = device.services;
  for (let index = 0; index < 500; index += 1) {
    const record = buildRecord({ startedAt: '2026-05-02T10:00:00.000Z' });
    device.watch.addRecord({ record, samples: buildSamples(10), ownerId: player.id });
  }
  await new InboxImporter(new RecordStore(openRecordDatabase), watchGateway).importInbox();
  connectivityMonitor.store.setState({ isOnline: false });
  const readSpy = jest.spyOn(await openRecordDatabase(), 'getAllAsync');

  await launchApp(server, { player, device, path });
  await screen.findByText(/^500 matches · [\d.]+ km$/);

  const readRows = await Promise.all(readSpy.mock.results.map(({ value }) => value));
  expect(JSON.stringify(readRows)).not.toContain('latitudes');
});
