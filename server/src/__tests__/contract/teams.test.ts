import { expect, it } from 'vitest';

import { LONDON } from '../../../testing/factories/regions';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { registerUser } from './clients';
import { buildPageShape, OFFER, TEAM, TEAM_APPLICATION, TEAM_MEMBER } from './shapes';

const server = await setUpTestServer();

async function postTeam() {
  const leader = await registerUser(server);
  const { body: team } = await leader.api
    .post('/teams')
    .send({ name: 'Marsh Rovers', sport: 'soccer', region: LONDON.id, isOpen: true });
  return { leader, team };
}

async function postTeamApplication(teamId: string) {
  const { api } = await registerUser(server);
  return (await api.post('/team-applications').send({ teamId })).body;
}

async function postOffer() {
  const { leader, team } = await postTeam();
  const player = await registerUser(server);
  await player.api.patch('/users/me').send({ isFreeAgent: true });
  const { body: offer } = await leader.api
    .post('/offers')
    .send({ teamId: team.id, userId: player.id, position: 'GK', message: 'Come and play.' });
  return { player, offer };
}

it('POST /teams returns the team', async () => {
  expect((await postTeam()).team).toMatchObject(TEAM);
});

it('GET /teams returns a page of teams', async () => {
  const { leader } = await postTeam();

  const { body } = await leader.api.get('/teams').query({ region: LONDON.id, sport: 'soccer' });

  expect(body).toMatchObject(buildPageShape(TEAM));
});

it('GET /teams/:id returns the team with its members', async () => {
  const { leader, team } = await postTeam();

  expect((await leader.api.get(`/teams/${team.id}`)).body).toMatchObject({ ...TEAM, members: [TEAM_MEMBER] });
});

it('POST /team-applications returns the application', async () => {
  const { team } = await postTeam();

  expect(await postTeamApplication(team.id)).toMatchObject({ ...TEAM_APPLICATION, status: 'pending' });
});

it('PATCH /team-applications/:id returns the application', async () => {
  const { leader, team } = await postTeam();
  const application = await postTeamApplication(team.id);

  const { body } = await leader.api
    .patch(`/team-applications/${application.id}`)
    .send({ status: 'approved' });

  expect(body).toMatchObject({ ...TEAM_APPLICATION, status: 'approved' });
});

it('POST /offers returns the offer', async () => {
  expect((await postOffer()).offer).toMatchObject({ ...OFFER, status: 'sent' });
});

it('PATCH /offers/:id returns the offer', async () => {
  const { player, offer } = await postOffer();

  const { body } = await player.api.patch(`/offers/${offer.id}`).send({ status: 'accepted' });

  expect(body).toMatchObject({ ...OFFER, status: 'accepted' });
});
