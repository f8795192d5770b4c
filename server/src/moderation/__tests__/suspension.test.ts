import { beforeEach, expect, it } from 'vitest';

import { addParticipant, applyToMatch } from '../../../testing/factories/applications';
import { connectChatClient } from '../../../testing/factories/chat';
import { createMatch, createTeamMatch, getMatchDetail } from '../../../testing/factories/matches';
import { createPlayer, sendSignIn, type TestPlayer } from '../../../testing/factories/players';
import { applyToTeam, getTeamRequestStatus } from '../../../testing/factories/recruitment';
import { addTeamMember, createTeam, getTeamDetail } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { runOperatorCommand } from '../index';

const server = await setUpTestServer();
let offender: TestPlayer;
let player: TestPlayer;

beforeEach(async () => {
  [offender, player] = await Promise.all([createPlayer(server), createPlayer(server)]);
});

const suspendOffender = () => runOperatorCommand(server.context, ['suspend', offender.id]);

it('invalidates access tokens', async () => {
  await suspendOffender();

  expect((await offender.api.get('/users/me')).status).toBe(401);
});

it('disconnects sockets', async () => {
  const { socket } = await connectChatClient(server, offender.accessToken);

  await suspendOffender();

  await expect.poll(() => socket.connected, { timeout: 30_000 }).toBe(false);
});

it('refuses sign-in', async () => {
  await suspendOffender();

  expect((await sendSignIn(server, offender)).body.error.code).toBe('account_suspended');
});

it('allows sign-in after reinstatement', async () => {
  await suspendOffender();

  await runOperatorCommand(server.context, ['reinstate', offender.id]);

  expect((await sendSignIn(server, offender)).status).toBe(200);
});

it('cancels a future general match that the user hosts', async () => {
  const match = await createMatch(server, offender);

  await suspendOffender();

  expect((await getMatchDetail(player, match)).status).toBe('cancelled');
});

it('frees a future slot', async () => {
  const match = await createMatch(server, player, { capacity: 1 });
  await addParticipant(player, offender, match);

  await suspendOffender();

  expect((await getMatchDetail(player, match)).status).toBe('open');
});

it('withdraws a pending match application', async () => {
  await applyToMatch(offender, await createMatch(server, player));

  await suspendOffender();

  expect((await server.pool.query('SELECT status FROM applications')).rows).toEqual([
    { status: 'withdrawn' },
  ]);
});

it('deletes a pending team application', async () => {
  await applyToTeam(offender, await createTeam(player));

  await suspendOffender();

  expect((await server.pool.query('SELECT FROM team_applications')).rowCount).toBe(0);
});

it('passes leadership to a member', async () => {
  const team = await createTeam(offender);
  await addTeamMember(server, team, player);

  await suspendOffender();

  expect((await getTeamDetail(player, team)).leaderId).toBe(player.id);
});

it('passes a future team match to the new leader', async () => {
  const team = await createTeam(offender);
  await addTeamMember(server, team, player);
  const match = await createTeamMatch(server, offender, team);

  await suspendOffender();

  expect(await getMatchDetail(player, match)).toMatchObject({ status: 'open', hostUserId: player.id });
});

it('rejects an application to a team that has no other member', async () => {
  const application = await applyToTeam(player, await createTeam(offender));

  await suspendOffender();

  expect(await getTeamRequestStatus(player, application)).toBe('rejected');
});
