import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildStorageKey } from '@/lib/storageKeys';

import { createMatch } from '../../../../server/testing/factories/matches';
import { createPlayer } from '../../../../server/testing/factories/players';
import {
  buildRecord,
  buildSamples,
  countServerRows,
  createRecord,
} from '../../../../server/testing/factories/records';
import { failRequests, suspendNextResponse, suspendRequests } from '../../../../server/testing/interceptors';
import { returnToForeground, signIn, signOut } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { launchWithWatch, openReports } from './syncActions';

const server = setUpServer();
const SCHEDULE_REQUEST = /^GET \/users\/me\/schedule/;

describe('pending records and a delayed response', () => {
  async function switchAccountsDuringUpload() {
    const owner = await createPlayer(server, { healthSyncConsent: true });
    const nextPlayer = await createPlayer(server, { healthSyncConsent: true });
    const device = await launchWithWatch(server, owner);
    const firstUpload = suspendNextResponse(server, /^POST \/records/);
    for (const record of [buildRecord(), buildRecord()]) {
      await act(async () => device.watch.addRecord({ record, samples: buildSamples() }));
    }
    const sendResponse = await firstUpload;

    await signOut();
    await signIn(nextPlayer);
    await openReports();
    sendResponse();
    const database = await device.services.openRecordDatabase();
    const selectUploadedRecords = () =>
      database.getAllAsync('SELECT id FROM records WHERE server_created_at IS NOT NULL', []);
    await waitFor(async () => expect(await selectUploadedRecords()).toHaveLength(1));
    return { owner, nextPlayer };
  }

  it('are neither shown to nor uploaded by the next user', async () => {
    const { nextPlayer } = await switchAccountsDuringUpload();

    expect(await screen.findByRole('heading', { name: 'No reports yet' })).toBeOnTheScreen();
    expect((await nextPlayer.api.get('/records')).body.items).toEqual([]);
    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
  });

  it('are uploaded when their owner returns', async () => {
    const { owner } = await switchAccountsDuringUpload();

    await signOut();
    await signIn(owner);

    await waitFor(async () =>
      expect((await owner.api.get('/records')).body.items).toMatchObject([
        { healthIncluded: true },
        { healthIncluded: true },
      ]),
    );
  });
});

it('hides an open report from the user who signs in after its session expires', async () => {
  const owner = await createPlayer(server);
  const record = await createRecord(owner);
  await launchApp(server, { player: owner, path: `/reports/${record.id}` });
  await screen.findByLabelText('1 goal');
  await server.pool.query('DELETE FROM sessions');
  await returnToForeground();

  await signIn(await createPlayer(server));

  expect(await screen.findByText('This report isn’t on this phone')).toBeOnTheScreen();
});

describe('the watch', () => {
  async function launchWithScheduledMatch() {
    const player = await createPlayer(server, { nickname: 'Alex' });
    const match = await createMatch(server, player);
    const app = await launchApp(server, { player });
    await waitFor(() => expect(app.watch.store.getState().context.schedule).toHaveLength(1));
    return { ...app, player, match };
  }

  it('receives the signed-in user and their schedule', async () => {
    const { watch, player, match } = await launchWithScheduledMatch();

    expect(watch.store.getState().context).toMatchObject({
      user: { id: player.id, nickname: 'Alex' },
      schedule: [{ id: match.id }],
    });
  });

  it('delivers a record that is labeled with its stadium offline', async () => {
    const { watch, match, setOnline } = await launchWithScheduledMatch();
    await setOnline(false);

    await act(async () => watch.addRecord({ record: buildRecord({ matchId: match.id }) }));
    await openReports();

    expect(await screen.findByRole('button', { name: /Lea Meadow/ })).toHaveTextContent(/Pending/);
  });

  it('keeps its schedule when the app launches offline without a cache', async () => {
    const { watch, services, player, setOnline } = await launchWithScheduledMatch();
    await setOnline(false);
    await screen.unmountAsync();
    await AsyncStorage.removeItem(buildStorageKey(player.id, 'queryCache'));
    const sendSpy = jest.spyOn(watch.gateway, 'sendContext');

    await launchApp(server, { device: { watch, services } });
    await waitFor(() => expect(sendSpy).toHaveBeenCalled());

    expect(watch.store.getState().context.schedule).toHaveLength(1);
  });

  it.each([
    ['is pending', suspendRequests],
    ['fails', failRequests],
  ])('receives the user at sign-in when the schedule request %s', async (_title, interceptRequests) => {
    const player = await createPlayer(server);
    const { watch } = await launchApp(server);
    interceptRequests(server, SCHEDULE_REQUEST);

    await signIn(player);

    await waitFor(() => expect(watch.store.getState().context.user?.id).toBe(player.id));
  });

  it('does not keep the schedule of another user', async () => {
    const { watch, restartApp } = await launchWithScheduledMatch();
    const nextPlayer = await createPlayer(server);
    failRequests(server, SCHEDULE_REQUEST);

    await restartApp({ player: nextPlayer });

    await waitFor(() =>
      expect(watch.store.getState().context).toMatchObject({ user: { id: nextPlayer.id }, schedule: [] }),
    );
  });

  it('loses the user and schedule at sign-out', async () => {
    const { watch } = await launchWithScheduledMatch();

    await signOut();

    await waitFor(() => expect(watch.store.getState().context).toMatchObject({ user: null, schedule: [] }));
  });

  it('delivers a record that started after sign-out as local', async () => {
    const { watch, player } = await launchWithScheduledMatch();
    await act(async () => watch.setSwitches({ isConnected: false }));
    await signOut();
    watch.addRecord({ record: buildRecord({ startedAt: new Date().toISOString() }), ownerId: player.id });
    await signIn(player);
    await openReports();

    await act(async () => watch.setSwitches({ isConnected: true }));

    expect(await screen.findByText('Local only')).toBeOnTheScreen();
  });
});
