import type { Sport } from '@nearpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { addParticipant } from '../../../testing/factories/applications';
import { createTeamMatch, getMatchDetail } from '../../../testing/factories/matches';
import { getNotifications } from '../../../testing/factories/notifications';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import {
  applyToTeam,
  getTeamRequestStatus,
  patchOffer,
  patchTeamApplication,
  sendOffer,
} from '../../../testing/factories/recruitment';
import { createTeam, createTeamWithLeader } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
let freeAgent: TestPlayer;

beforeEach(async () => {
  freeAgent = await createPlayer(server, { nickname: 'Theo', isFreeAgent: true });
});

async function createOfferingTeam(sport: Sport = 'soccer') {
  const { leader, team } = await createTeamWithLeader(server, { sport });
  return { leader, team, offer: await sendOffer(leader, team, freeAgent) };
}

async function joinSoccerTeam() {
  await patchOffer(freeAgent, (await createOfferingTeam()).offer, 'accepted').expect(200);
}

describe('joining a team', () => {
  it("declines the player's other offers in the sport", async () => {
    const { offer } = await createOfferingTeam();

    await joinSoccerTeam();

    expect(await getTeamRequestStatus(freeAgent, offer)).toBe('declined');
  });

  it('notifies the leaders whose offers it declines', async () => {
    const { leader } = await createOfferingTeam();

    await joinSoccerTeam();

    expect(await getNotifications(leader)).toMatchObject([{ body: 'Theo joined another team.' }]);
  });

  it("withdraws the player's other applications in the sport", async () => {
    const application = await applyToTeam(freeAgent, (await createTeamWithLeader(server)).team);

    await joinSoccerTeam();

    expect(await getTeamRequestStatus(freeAgent, application)).toBe('withdrawn');
  });

  it('leaves an offer in the other sport acceptable', async () => {
    const { offer } = await createOfferingTeam('futsal');

    await joinSoccerTeam();

    expect((await patchOffer(freeAgent, offer, 'accepted')).status).toBe(200);
  });

  it("approves the player's application to the team whose offer they accept", async () => {
    const { team, offer } = await createOfferingTeam();
    const application = await applyToTeam(freeAgent, team);

    await patchOffer(freeAgent, offer, 'accepted');

    expect(await getTeamRequestStatus(freeAgent, application)).toBe('approved');
  });

  it("frees the player's mercenary slot in the team's match", async () => {
    const { leader, team, offer } = await createOfferingTeam();
    const match = await createTeamMatch(server, leader, team, { slots: [{ side: 'home', position: 'GK' }] });
    await addParticipant(leader, freeAgent, match);

    await patchOffer(freeAgent, offer, 'accepted');

    expect((await getMatchDetail(leader, match)).slots).toMatchObject([{ filledBy: null }]);
  });
});

describe('concurrent admissions', () => {
  it('accepts exactly one of several offers', async () => {
    const offeringTeams = await Promise.all([1, 2, 3, 4].map(() => createOfferingTeam()));

    const responses = await Promise.all(
      offeringTeams.map(({ offer }) => patchOffer(freeAgent, offer, 'accepted')),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
    expect((await freeAgent.api.get('/users/me/teams')).body.items).toHaveLength(1);
  });

  it('completes exactly one of an acceptance and an approval', async () => {
    const { offer } = await createOfferingTeam();
    const { leader, team } = await createTeamWithLeader(server);
    const application = await applyToTeam(freeAgent, team);

    const responses = await Promise.all([
      patchOffer(freeAgent, offer, 'accepted'),
      patchTeamApplication(leader, application, 'approved'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('creating a team', () => {
  it("withdraws the creator's applications in the sport", async () => {
    const application = await applyToTeam(freeAgent, (await createTeamWithLeader(server)).team);

    await createTeam(freeAgent);

    expect(await getTeamRequestStatus(freeAgent, application)).toBe('withdrawn');
  });
});
