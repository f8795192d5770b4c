import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@nearpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { addParticipant, sendApplication } from '../../../testing/factories/applications';
import { connectChatClient } from '../../../testing/factories/chat';
import {
  createMatch,
  createTeamMatch,
  getMatchDetail,
  updateMatch,
} from '../../../testing/factories/matches';
import { getNotificationKinds } from '../../../testing/factories/notifications';
import {
  createPlayer,
  deleteAccount,
  sendAccountDeletion,
  type TestPlayer,
} from '../../../testing/factories/players';
import { createSocialGrant, signInWithProvider } from '../../../testing/factories/socialAuth';
import {
  addTeamMember,
  createTeam,
  getTeamDetail,
  sendLeadershipTransfer,
} from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer({ hasIdentityProvider: true });
let user: TestPlayer;
let otherUser: TestPlayer;

beforeEach(async () => {
  [user, otherUser] = await Promise.all([createPlayer(server), createPlayer(server)]);
});

const getIsDeleted = async (userId: string) =>
  (await server.guest.get(`/users/${userId}/deletion`)).body.isDeleted;

describe('reauthentication', () => {
  it.each([
    [{ password: 'wrong password' }, 403],
    [undefined, 400],
  ])('keeps the account for the body %j', async (body, expectedStatus) => {
    const response = await user.api.delete('/users/me').send(body);

    expect([response.status, await getIsDeleted(user.id)]).toEqual([expectedStatus, false]);
  });

  it('responds 401, not 403, to the second of two concurrent deletions', async () => {
    const responses = await Promise.all([sendAccountDeletion(user), sendAccountDeletion(user)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 401]);
  });

  it('deletes a social account with a grant of its identity', async () => {
    const session = await signInWithProvider(server);
    const grant = await createSocialGrant(server);

    await server.createClient(session.accessToken).delete('/users/me').send(grant);

    expect(await getIsDeleted(session.user.id)).toBe(true);
  });

  it('refuses a grant of another identity', async () => {
    const { accessToken } = await signInWithProvider(server);
    const grant = await createSocialGrant(server, { email: 'other@example.com' });

    const response = await server.createClient(accessToken).delete('/users/me').send(grant);

    expect(response.body.error.code).toBe('wrong_identity');
  });
});

describe('GET /users/:id/deletion', () => {
  it('does not distinguish an existing account from an unknown id', async () => {
    expect([await getIsDeleted(user.id), await getIsDeleted(randomUUID())]).toEqual([false, false]);
  });
});

describe('sessions', () => {
  it('invalidates access tokens', async () => {
    await deleteAccount(user);

    expect((await user.api.get('/notifications')).status).toBe(401);
  });

  it('invalidates refresh tokens', async () => {
    await deleteAccount(user);

    expect((await server.guest.post('/auth/refresh').send(user.tokens)).status).toBe(401);
  });

  it('disconnects sockets', async () => {
    const { socket } = await connectChatClient(server, user.accessToken);

    await deleteAccount(user);

    await expect.poll(() => socket.connected, { timeout: 30_000 }).toBe(false);
  });

  it('frees the email for a new account', async () => {
    await deleteAccount(user);

    const response = await server.guest
      .post('/auth/register')
      .send({ email: user.email, password: user.password });

    expect(response.status).toBe(201);
  });
});

describe('matches', () => {
  it('frees a future slot', async () => {
    const match = await createMatch(server, otherUser, { capacity: 1 });
    await addParticipant(otherUser, user, match);

    await deleteAccount(user);

    expect((await getMatchDetail(otherUser, match)).status).toBe('open');
  });

  it('cancels a future hosted match with a notification', async () => {
    await addParticipant(user, otherUser, await createMatch(server, user));

    await deleteAccount(user);

    expect(await getNotificationKinds(otherUser)).toContain('cancellation');
  });

  it('shows Deleted player in a past match', async () => {
    const match = await createMatch(server, otherUser, { capacity: 1 });
    await addParticipant(otherUser, user, match);
    server.clock.advanceTime(2 * DAY_MS);

    await deleteAccount(user);

    expect((await getMatchDetail(otherUser, match)).slots[0].player?.nickname).toBe('Deleted player');
  });

  it('leaves no pending application from concurrent requests', async () => {
    const matches = await Promise.all(Array.from({ length: 5 }, () => createMatch(server, otherUser)));

    await Promise.all([deleteAccount(user), ...matches.map((match) => sendApplication(user, match))]);

    expect((await server.pool.query(`SELECT FROM applications WHERE status = 'pending'`)).rowCount).toBe(0);
  });
});

describe('teams', () => {
  it('passes leadership to the earliest member', async () => {
    const team = await createTeam(user);
    await addTeamMember(server, team, otherUser);
    await addTeamMember(server, team, await createPlayer(server));

    await deleteAccount(user);

    expect((await getTeamDetail(otherUser, team)).leaderId).toBe(otherUser.id);
  });

  it('passes a future team match to the new leader', async () => {
    const team = await createTeam(user);
    await addTeamMember(server, team, otherUser);
    const match = await createTeamMatch(server, user, team);

    await deleteAccount(user);

    expect(await getMatchDetail(otherUser, match)).toMatchObject({
      status: 'open',
      hostUserId: otherUser.id,
    });
  });

  it('erases only the match text that a former leader wrote', async () => {
    const team = await createTeam(user);
    await addTeamMember(server, team, otherUser);
    const match = await createTeamMatch(server, user, team, { notes: 'Call 07700 900123', feeNote: '£5' });
    await sendLeadershipTransfer(user, team, otherUser).expect(200);
    await updateMatch(otherUser, match, { feeNote: '£6' });

    await deleteAccount(user);

    expect(await getMatchDetail(otherUser, match)).toMatchObject({ notes: '', feeNote: '£6' });
  });

  it('disbands a team without other members', async () => {
    await createTeam(user);

    await deleteAccount(user);

    expect((await server.pool.query('SELECT FROM teams WHERE disbanded_at IS NULL')).rowCount).toBe(0);
  });
});
