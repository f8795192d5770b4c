import { describe, expect, it } from 'vitest';

import {
  applyToMatch,
  inviteTeam,
  sendApplicationStatus,
  setApplicationStatus,
  setInvitationStatus,
} from '../../../testing/factories/applications';
import { createMatch, createTeamMatchWithRival } from '../../../testing/factories/matches';
import { getNotifications, getUnreadCount } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import {
  applyToTeam,
  patchOffer,
  patchTeamApplication,
  sendOffer,
} from '../../../testing/factories/recruitment';
import { createTeamWithLeader } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

describe('offer notification', () => {
  async function createOffer() {
    const { leader, team } = await createTeamWithLeader(server);
    const player = await createPlayer(server, { isFreeAgent: true });
    return { player, offer: await sendOffer(leader, team, player) };
  }

  it.each(['accepted', 'declined'])('is read once the offer is %s', async (status) => {
    const { player, offer } = await createOffer();

    await patchOffer(player, offer, status).expect(200);

    expect(await getNotifications(player)).toMatchObject([{ kind: 'offer', read: true }]);
  });

  it('is read once accepting another offer has declined it', async () => {
    const { player, offer } = await createOffer();
    const rival = await createTeamWithLeader(server);
    await sendOffer(rival.leader, rival.team, player);

    await patchOffer(player, offer, 'accepted').expect(200);

    expect(await getUnreadCount(player)).toBe(0);
  });
});

describe('team_application notification', () => {
  it.each(['approved', 'rejected'])('is read once the application is %s', async (status) => {
    const { leader, team } = await createTeamWithLeader(server);
    const application = await applyToTeam(await createPlayer(server), team);

    await patchTeamApplication(leader, application, status).expect(200);

    expect(await getNotifications(leader)).toMatchObject([{ kind: 'team_application', read: true }]);
  });
});

describe('match_request notification', () => {
  async function createApplication(capacity = 2) {
    const host = await createPlayer(server);
    const match = await createMatch(server, host, { capacity });
    const application = await applyToMatch(await createPlayer(server, { nickname: 'Mina' }), match);
    return { host, match, application };
  }

  it.each(['approved', 'rejected'] as const)('is read once the application is %s', async (status) => {
    const { host, application } = await createApplication();

    await setApplicationStatus(host, application, status);

    expect(await getNotifications(host)).toMatchObject([{ kind: 'match_request', read: true }]);
  });

  it('stays unread when another application to the match is answered', async () => {
    const { host, match, application } = await createApplication();
    await applyToMatch(await createPlayer(server, { nickname: 'Theo' }), match);

    await setApplicationStatus(host, application, 'approved');

    expect(await getNotifications(host)).toMatchObject([
      { title: 'Theo wants to play', read: false },
      { title: 'Mina wants to play', read: true },
    ]);
  });

  it('is read once filling the match has rejected the application', async () => {
    const { host, match, application } = await createApplication(1);
    await applyToMatch(await createPlayer(server), match);

    await setApplicationStatus(host, application, 'approved');

    expect(await getUnreadCount(host)).toBe(0);
  });

  it('stays unread when the answer is refused', async () => {
    const { host, application } = await createApplication();

    await sendApplicationStatus(await createPlayer(server), application, 'approved').expect(403);

    expect(await getUnreadCount(host)).toBe(1);
  });
});

describe('match_invitation notification', () => {
  async function createInvitation() {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
    return { homeLeader, awayLeader, invitation: await inviteTeam(homeLeader, match, awayTeam) };
  }

  it.each(['accepted', 'declined'] as const)('is read once the invitation is %s', async (status) => {
    const { awayLeader, invitation } = await createInvitation();

    await setInvitationStatus(awayLeader, invitation, status);

    expect(await getNotifications(awayLeader)).toMatchObject([{ kind: 'match_invitation', read: true }]);
  });

  it('leaves only the withdrawal unread once the invitation is withdrawn', async () => {
    const { homeLeader, awayLeader, invitation } = await createInvitation();

    await setInvitationStatus(homeLeader, invitation, 'withdrawn');

    expect(await getNotifications(awayLeader)).toMatchObject([
      { title: 'Marsh Rovers withdrew their invitation', read: false },
      { title: 'Marsh Rovers invited you to a match', read: true },
    ]);
  });
});
