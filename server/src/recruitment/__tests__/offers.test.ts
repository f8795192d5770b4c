import { DAY_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { getNotifications } from '../../../testing/factories/notifications';
import { blockPlayer, createPlayer } from '../../../testing/factories/players';
import {
  getTeamRequests,
  getTeamRequestStatus,
  patchOffer,
  postOffer,
  sendOffer,
} from '../../../testing/factories/recruitment';
import { createTeam, createTeamWithLeader, getTeamMemberIds } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function createTeamAndFreeAgent() {
  const freeAgent = await createPlayer(server, { nickname: 'Theo', isFreeAgent: true });
  return { ...(await createTeamWithLeader(server)), freeAgent };
}

async function createSentOffer() {
  const { leader, team, freeAgent } = await createTeamAndFreeAgent();
  return { leader, team, freeAgent, offer: await sendOffer(leader, team, freeAgent) };
}

describe('POST /offers', () => {
  it('notifies the free agent', async () => {
    const { freeAgent, offer } = await createSentOffer();

    expect(await getNotifications(freeAgent)).toMatchObject([
      { kind: 'offer', target: 'offer', refId: offer.id },
    ]);
  });

  it('refuses a player who is not a free agent', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    const response = await postOffer(leader, team, await createPlayer(server));

    expect(response.body.error.code).toBe('not_free_agent');
  });

  it('refuses a free agent who has blocked the leader', async () => {
    const { leader, team, freeAgent } = await createTeamAndFreeAgent();
    await blockPlayer(freeAgent, leader);

    expect((await postOffer(leader, team, freeAgent)).body.error.code).toBe('not_free_agent');
  });

  it('refuses a free agent who has a team in the sport', async () => {
    const { leader, team, freeAgent } = await createTeamAndFreeAgent();
    await createTeam(freeAgent);

    expect((await postOffer(leader, team, freeAgent)).body.error.code).toBe('already_in_team');
  });

  it('keeps one active offer per team and player under concurrent requests', async () => {
    const { leader, team, freeAgent } = await createTeamAndFreeAgent();

    const responses = await Promise.all([1, 2, 3].map(() => postOffer(leader, team, freeAgent)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('stores no duplicate for a retry with the same id', async () => {
    const { leader, team, freeAgent, offer } = await createSentOffer();

    await sendOffer(leader, team, freeAgent, { id: offer.id });

    expect(await getTeamRequests(freeAgent)).toHaveLength(1);
  });

  it('accepts a new offer after the previous one has expired', async () => {
    const { leader, team, freeAgent } = await createSentOffer();
    server.clock.advanceTime(7 * DAY_MS);

    await sendOffer(leader, team, freeAgent);

    const response = await leader.api.get(`/teams/${team.id}/offers`);
    expect(response.body.items).toMatchObject([{ status: 'sent' }, { status: 'expired' }]);
  });
});

describe('GET /offers/:id', () => {
  it('shows the team and message to the recipient', async () => {
    const { freeAgent, offer } = await createSentOffer();

    const response = await freeAgent.api.get(`/offers/${offer.id}`);

    expect(response.body).toMatchObject({ team: { name: 'Marsh Rovers' }, message: 'Come and play.' });
  });

  it('hides the offer from other users', async () => {
    const { offer } = await createSentOffer();
    const otherPlayer = await createPlayer(server);

    expect((await otherPlayer.api.get(`/offers/${offer.id}`)).status).toBe(404);
  });
});

describe('PATCH /offers/:id', () => {
  it('creates the membership on acceptance', async () => {
    const { leader, team, freeAgent, offer } = await createSentOffer();

    await patchOffer(freeAgent, offer, 'accepted');

    expect(await getTeamMemberIds(leader, team)).toEqual([leader.id, freeAgent.id]);
  });

  it('clears isFreeAgent on acceptance', async () => {
    const { freeAgent, offer } = await createSentOffer();

    await patchOffer(freeAgent, offer, 'accepted');

    expect((await freeAgent.api.get('/users/me')).body.isFreeAgent).toBe(false);
  });

  it('changes neither the roster nor isFreeAgent on a decline', async () => {
    const { leader, team, freeAgent, offer } = await createSentOffer();

    await patchOffer(freeAgent, offer, 'declined').expect(200);

    expect(await getTeamMemberIds(leader, team)).toEqual([leader.id]);
    expect((await freeAgent.api.get('/users/me')).body.isFreeAgent).toBe(true);
  });

  it.each(['accepted', 'declined'])('notifies the leader of the status %s', async (status) => {
    const { leader, freeAgent, offer } = await createSentOffer();

    await patchOffer(freeAgent, offer, status);

    expect(await getNotifications(leader)).toMatchObject([
      { kind: 'offer_response', title: `Offer ${status}` },
    ]);
  });

  it('forbids the leader to accept', async () => {
    const { leader, offer } = await createSentOffer();

    expect((await patchOffer(leader, offer, 'accepted')).status).toBe(403);
  });

  it('refuses to accept a declined offer', async () => {
    const { freeAgent, offer } = await createSentOffer();
    await patchOffer(freeAgent, offer, 'declined');

    expect((await patchOffer(freeAgent, offer, 'accepted')).body.error.code).toBe('offer_answered');
  });

  it('refuses to accept an offer that the leader has withdrawn', async () => {
    const { leader, freeAgent, offer } = await createSentOffer();
    await patchOffer(leader, offer, 'expired');

    expect((await patchOffer(freeAgent, offer, 'accepted')).body.error.code).toBe('offer_expired');
  });
});

describe('offer expiry', () => {
  it('accepts an offer 1 ms before 7 days', async () => {
    const { freeAgent, offer } = await createSentOffer();
    server.clock.advanceTime(7 * DAY_MS - 1);

    expect((await patchOffer(freeAgent, offer, 'accepted')).body.status).toBe('accepted');
  });

  it('refuses an acceptance at exactly 7 days', async () => {
    const { freeAgent, offer } = await createSentOffer();
    server.clock.advanceTime(7 * DAY_MS);

    const response = await patchOffer(freeAgent, offer, 'accepted');

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'offer_expired' } } });
  });

  it('reads as expired at exactly 7 days, without a job', async () => {
    const { freeAgent, offer } = await createSentOffer();
    server.clock.advanceTime(7 * DAY_MS);

    expect(await getTeamRequestStatus(freeAgent, offer)).toBe('expired');
  });

  it('keeps an accepted offer accepted after 7 days', async () => {
    const { freeAgent, offer } = await createSentOffer();
    await patchOffer(freeAgent, offer, 'accepted');
    server.clock.advanceTime(8 * DAY_MS);

    expect(await getTeamRequestStatus(freeAgent, offer)).toBe('accepted');
  });
});
