import { beforeEach, describe, expect, it } from 'vitest';

import {
  addParticipant,
  applyToMatch,
  inviteTeam,
  sendApplication,
} from '../../../testing/factories/applications';
import {
  createMatch,
  createTeamMatch,
  getMatchDetail,
  getOwnApplication,
} from '../../../testing/factories/matches';
import { getNotifications } from '../../../testing/factories/notifications';
import { blockPlayer, createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { applyToTeam, getTeamRequestStatus, sendOffer } from '../../../testing/factories/recruitment';
import { addTeamMember, createTeam, createTeamWithLeader } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
let blocker: TestPlayer;
let offender: TestPlayer;

beforeEach(async () => {
  [blocker, offender] = await Promise.all([
    createPlayer(server, { isFreeAgent: true }),
    createPlayer(server),
  ]);
});

describe('match applications', () => {
  it('rejects a pending application to the blocker', async () => {
    const match = await createMatch(server, blocker);
    await applyToMatch(offender, match);

    await blockPlayer(blocker, offender);

    expect(await getOwnApplication(offender, match)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'declined',
    });
  });

  it('keeps an approved application', async () => {
    const match = await createMatch(server, blocker);
    await addParticipant(blocker, offender, match);

    await blockPlayer(blocker, offender);

    expect((await getOwnApplication(offender, match))?.status).toBe('approved');
  });

  it('keeps a pending application to another host', async () => {
    const match = await createMatch(server, await createPlayer(server));
    await applyToMatch(offender, match);

    await blockPlayer(blocker, offender);

    expect((await getOwnApplication(offender, match))?.status).toBe('pending');
  });

  it('leaves no pending application from concurrent requests', async () => {
    const matches = await Promise.all(Array.from({ length: 5 }, () => createMatch(server, blocker)));

    await Promise.all([
      ...matches.map((match) => sendApplication(offender, match)),
      blockPlayer(blocker, offender),
    ]);

    expect((await server.pool.query(`SELECT FROM applications WHERE status = 'pending'`)).rowCount).toBe(0);
  });
});

describe('match invitations', () => {
  it('declines an invitation to a team that the blocker leads', async () => {
    const match = await createTeamMatch(server, offender, await createTeam(offender));
    await inviteTeam(offender, match, await createTeam(blocker));

    await blockPlayer(blocker, offender);

    expect((await getMatchDetail(offender, match)).invitations).toMatchObject([{ status: 'declined' }]);
  });

  it('keeps an invitation to a team in which the blocker is a member', async () => {
    const { team } = await createTeamWithLeader(server);
    await addTeamMember(server, team, blocker);
    const match = await createTeamMatch(server, offender, await createTeam(offender));
    await inviteTeam(offender, match, team);

    await blockPlayer(blocker, offender);

    expect((await getMatchDetail(offender, match)).invitations).toMatchObject([{ status: 'sent' }]);
  });
});

describe('team requests', () => {
  it('rejects a pending application to the team of the blocker', async () => {
    const application = await applyToTeam(offender, await createTeam(blocker));

    await blockPlayer(blocker, offender);

    expect(await getTeamRequestStatus(offender, application)).toBe('rejected');
  });

  it('declines an offer to the blocker', async () => {
    const offer = await sendOffer(offender, await createTeam(offender), blocker);

    await blockPlayer(blocker, offender);

    expect(await getTeamRequestStatus(blocker, offer)).toBe('declined');
  });

  it('keeps an offer from another leader', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    const offer = await sendOffer(leader, team, blocker);

    await blockPlayer(blocker, offender);

    expect(await getTeamRequestStatus(blocker, offer)).toBe('sent');
  });
});

describe('notifications', () => {
  beforeEach(async () => {
    await applyToMatch(offender, await createMatch(server, blocker));
    await applyToTeam(offender, await createTeam(blocker));
  });

  it('sends none to the blocked player', async () => {
    await blockPlayer(blocker, offender);

    expect(await getNotifications(offender)).toEqual([]);
  });

  it('deletes those that announced the applications', async () => {
    await blockPlayer(blocker, offender);

    expect(await getNotifications(blocker)).toEqual([]);
  });
});
