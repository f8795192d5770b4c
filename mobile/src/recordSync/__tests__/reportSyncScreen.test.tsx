import { act, screen, waitFor } from '@testing-library/react-native';

import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { buildRecord, buildSamples, countServerRows } from '../../../../server/testing/factories/records';
import { pressButton, pressControl } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';
import { launchWithWatch, openReportSync } from './syncActions';

const server = setUpServer();
const CONSENT_LABEL = 'Upload heart rate and GPS';
const SERVER_COPY_TEXT = 'The server has heart rate and GPS for 1 record.';

async function openWithSyncedRecord({ healthSyncConsent = false } = {}) {
  const player = await createPlayer(server, { healthSyncConsent });
  const record = buildRecord();
  const app = await launchApp(server, { player, path: `/reports/${record.id}` });
  await act(async () => app.watch.addRecord({ record, samples: buildSamples(), ownerId: player.id }));
  await pressButton(/^Synced/);
  await screen.findByText('1 synced');
  return { ...app, player };
}

async function fetchConsent(player: TestPlayer) {
  return (await player.api.get('/users/me')).body.healthSyncConsent;
}

describe('status', () => {
  it('follows the watch connection', async () => {
    const { watch } = await openWithSyncedRecord();
    await screen.findByText('Watch connected');

    await act(async () => watch.setSwitches({ isConnected: false }));

    expect(await screen.findByText('Watch not connected')).toBeOnTheScreen();
  });

  it('offers the phone recorder when the phone supports no watch', async () => {
    const { watch } = await openWithSyncedRecord();

    await act(async () => watch.setSwitches({ isPhoneSupported: false }));

    expect(await screen.findByText('A Wear OS watch is needed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Record with this phone/ })).toBeOnTheScreen();
  });

  it('uploads a failed record on Retry', async () => {
    const { watch, services, setOnline } = await openWithSyncedRecord();
    await setOnline(false);
    await act(async () => watch.addRecord({ record: buildRecord() }));
    await screen.findByText('1 synced · 1 pending');
    const database = await services.openRecordDatabase();
    await database.execAsync('UPDATE sync_tasks SET failed_attempt_count = 5, next_attempt_at_ms = NULL');
    await setOnline(true);
    await screen.findByText('1 synced · 1 failed');

    await pressButton('Retry sync');

    expect(await screen.findByText('2 synced')).toBeOnTheScreen();
  });

  it('discards a malformed payload after confirmation', async () => {
    const { watch } = await openWithSyncedRecord();
    await act(async () => watch.addInboxEntry('{'));

    await pressButton('Discard');
    await pressButton('Discard data');

    await waitFor(async () => expect(await watch.gateway.listInboxEntryIds()).toEqual([]));
  });
});

describe('consent', () => {
  it('excludes earlier records by default', async () => {
    await openWithSyncedRecord();

    await pressControl('switch', CONSENT_LABEL);
    await pressButton('Allow upload');

    expect(await screen.findByRole('button', { name: 'Upload 1 earlier record' })).toBeOnTheScreen();
    expect((await countServerRows(server)).sampleSeries).toBe(0);
  });

  it('includes earlier records when the checkbox is checked', async () => {
    await openWithSyncedRecord();

    await pressControl('switch', CONSENT_LABEL);
    await pressControl('checkbox', 'Also upload 1 earlier record');
    await pressButton('Allow upload');

    expect(await screen.findByText(SERVER_COPY_TEXT)).toBeOnTheScreen();
  });

  it('includes a record that arrives afterwards', async () => {
    const { watch } = await openWithSyncedRecord();
    await pressControl('switch', CONSENT_LABEL);
    await pressButton('Allow upload');
    await screen.findByRole('switch', { name: CONSENT_LABEL, checked: true });

    await act(async () => watch.addRecord({ record: buildRecord(), samples: buildSamples() }));

    expect(await screen.findByText(SERVER_COPY_TEXT)).toBeOnTheScreen();
  });

  it('includes a record that arrives while the app is closed', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const { watch, services } = await launchWithWatch(server, player);
    await openReportSync();
    await screen.findByText('No records yet');
    await screen.unmountAsync();
    watch.addRecord({ record: buildRecord(), samples: buildSamples() });

    await launchApp(server, { device: { watch, services } });
    await openReportSync();

    expect(await screen.findByText(SERVER_COPY_TEXT)).toBeOnTheScreen();
  });

  it('excludes a record that was in the inbox before this phone saw the opt-in', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const device = createTestDevice(server);
    device.watch.addRecord({ record: buildRecord(), samples: buildSamples(), ownerId: player.id });

    await launchApp(server, { player, device });
    await openReportSync();

    expect(await screen.findByRole('button', { name: 'Upload 1 earlier record' })).toBeOnTheScreen();
    expect((await countServerRows(server)).sampleSeries).toBe(0);
  });

  it('stays off when granted offline', async () => {
    const { setOnline } = await openWithSyncedRecord();
    await setOnline(false);

    await pressControl('switch', CONSENT_LABEL);
    await pressButton('Allow upload');
    await screen.findByText("You're offline");
    await pressButton('Not now');

    expect(await screen.findByRole('switch', { name: CONSENT_LABEL })).not.toBeChecked();
  });

  it('turns off on this phone when revoked offline', async () => {
    const { setOnline } = await openWithSyncedRecord({ healthSyncConsent: true });
    await setOnline(false);

    await pressControl('switch', CONSENT_LABEL);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await screen.findByText(/uploads have stopped on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: CONSENT_LABEL })).not.toBeChecked();
  });

  it('sends an offline revocation after a restart', async () => {
    const { player, setOnline, restartApp } = await openWithSyncedRecord({ healthSyncConsent: true });
    await setOnline(false);
    await pressControl('switch', CONSENT_LABEL);
    await screen.findByText(/uploads have stopped on this phone/);

    await restartApp();
    await setOnline(true);

    await waitFor(async () => expect(await fetchConsent(player)).toBe(false));
  });

  it('can be revoked when the record database does not open', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const device = createTestDevice(server, {
      openRecordDatabase: () => Promise.reject(new Error('corrupt')),
    });
    await launchApp(server, { player, device });
    await openReportSync();
    await screen.findByText('The records on this phone couldn’t be opened.');

    await pressControl('switch', CONSENT_LABEL);

    await waitFor(async () => expect(await fetchConsent(player)).toBe(false));
  });
});

describe('Delete server copies', () => {
  it('deletes the samples from the server and keeps them in the report', async () => {
    await openWithSyncedRecord({ healthSyncConsent: true });
    await screen.findByText(SERVER_COPY_TEXT);

    await pressButton('Delete server copies');
    await pressButton('Delete from server');
    await screen.findByText('Server copies deleted');
    await pressButton('Back');

    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
    expect(await screen.findByRole('img', { name: /^Heart rate chart/ })).toBeOnTheScreen();
    expect(await screen.findByText('Health data not uploaded')).toBeOnTheScreen();
  });
});
