import { HOUR_MS, startRecorder } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildStorageKey } from '@/lib/storageKeys';

import { createMatch, getInstantAfter } from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();
const path = '/activity?section=reports';

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

async function startRecording() {
  const player = await createPlayer(server);
  const app = await launchApp(server, { player, path });
  await pressButtons('Record a match', 'Kick off');
  await screen.findByRole('button', { name: 'End' });
  return { player, app };
}

async function fetchUploadedRecord(player: TestPlayer) {
  await screen.findByText('Synced');
  return (await player.api.get('/records')).body.items[0];
}

it('uploads the recorded events as a phone record', async () => {
  const { player } = await startRecording();

  await pressButtons(/^Goal/, 'Break', 'Resume', /^Assist/, 'Next segment', 'End', 'End and save');

  const expectedTypes = ['start', 'goal', 'break', 'resume', 'assist', 'next_segment', 'end'];
  expect(await fetchUploadedRecord(player)).toMatchObject({
    source: 'phone',
    events: expectedTypes.map((type) => ({ type })),
  });
});

it('attaches a recording started from Match Detail to that match', async () => {
  const player = await createPlayer(server);
  const match = await createMatch(server, player, { startAt: getInstantAfter(server, HOUR_MS) });
  await launchApp(server, { player, path: `/matches/${match.id}` });

  await pressButtons(/^Record/, 'Kick off', 'End', 'End and save');

  expect(await fetchUploadedRecord(player)).toMatchObject({ matchId: match.id });
});

it('saves a report while offline', async () => {
  const { app } = await startRecording();
  await app.setOnline(false);

  await pressButtons(/^Goal/, 'End', 'End and save');

  expect(await screen.findByRole('button', { name: 'Pending' })).toBeVisible();
});

it('offers no goal, assist or break during a break', async () => {
  await startRecording();

  await pressButton('Break');

  await screen.findByRole('button', { name: 'Resume' });
  expect(screen.queryByRole('button', { name: /^(Goal|Assist|Break)/ })).toBeNull();
});

it('undoes the last goal', async () => {
  await startRecording();

  await pressButtons('Goal, 0 so far', 'Goal, 1 so far');
  await screen.findByRole('button', { name: 'Goal, 2 so far' });
  await pressButton(/^Undo goal/);

  expect(await screen.findByRole('button', { name: 'Goal, 1 so far' })).toBeVisible();
});

it('continues recording when End is not confirmed', async () => {
  await startRecording();

  await pressButtons('End', 'Keep recording', /^Goal/);

  expect(await screen.findByRole('button', { name: 'Goal, 1 so far' })).toBeVisible();
});

it('continues a recording after the app restarts', async () => {
  const { app } = await startRecording();
  await pressButton(/^Goal/);

  await app.restartApp();
  await pressButton('Return to your recording');

  expect(await screen.findByRole('button', { name: 'Goal, 1 so far' })).toBeVisible();
});

it('hides a recording from another account', async () => {
  const { app } = await startRecording();

  await app.restartApp({ player: await createPlayer(server), path });
  await pressButton('Record a match');

  expect(await screen.findByRole('button', { name: 'Kick off' })).toBeVisible();
});

it('saves a recording that passed 4 hours while the app was closed, ended at 4 hours', async () => {
  const { app, player } = await startRecording();
  const events = startRecorder(Date.now() - 5 * HOUR_MS);
  const storageKey = buildStorageKey(player.id, 'phoneRecording');
  const recording = JSON.parse((await AsyncStorage.getItem(storageKey))!);
  await AsyncStorage.setItem(storageKey, JSON.stringify({ ...recording, events }));

  await app.restartApp({ path });

  expect(await screen.findByLabelText('240 minutes played')).toBeVisible();
});

it('keeps the recording for a retry when the database write fails', async () => {
  const { app } = await startRecording();
  const writeSpy = jest
    .spyOn(await app.services.openRecordDatabase(), 'runAsync')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await pressButtons(/^Goal/, 'End', 'End and save');
  await screen.findByText(/Couldn’t save the report/);

  writeSpy.mockRestore();
  await pressButton('Save report');

  expect(await screen.findByLabelText('1 goal')).toBeVisible();
});
