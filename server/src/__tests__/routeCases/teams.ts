import { randomUUID } from 'node:crypto';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { applyToTeam, createRecruitPost, sendOffer } from '../../../testing/factories/recruitment';
import { LONDON } from '../../../testing/factories/regions';
import { addTeamMember, createTeam } from '../../../testing/factories/teams';
import type { TestServer } from '../../../testing/testServer';
import { identifyResource, type RouteCase } from './routeCase';

const TEAM_FIELDS = { name: 'Dockside', region: LONDON.id, isOpen: true };

async function buildTeamRequest(owner: TestPlayer) {
  return identifyResource(await createTeam(owner));
}

async function createMembership(owner: TestPlayer, server: TestServer) {
  const team = await createTeam(owner);
  const member = await createPlayer(server);
  await addTeamMember(server, team, member);
  return { teamId: team.id, userId: member.id };
}

async function buildOfferRequest(owner: TestPlayer, server: TestServer) {
  const freeAgent = await createPlayer(server, { isFreeAgent: true });
  return identifyResource(await sendOffer(owner, await createTeam(owner), freeAgent));
}

export const TEAM_CASES: RouteCase[] = [
  {
    route: 'GET /teams',
    statuses: [401, 200, 200],
    buildRequest: () => ({
      query: { region: LONDON.id, sport: 'soccer', query: 'marsh', includeClosed: true },
    }),
  },
  {
    route: 'POST /teams',
    statuses: [401, 201, 201],
    buildRequest: () => ({ body: { id: randomUUID(), sport: 'soccer', ...TEAM_FIELDS } }),
  },
  { route: 'GET /users/me/teams', statuses: [401, 200, 200] },
  { route: 'GET /teams/:id', statuses: [401, 200, 200], buildRequest: buildTeamRequest },
  {
    route: 'PATCH /teams/:id',
    statuses: [401, 403, 200],
    buildRequest: async (owner) => ({ ...(await buildTeamRequest(owner)), body: TEAM_FIELDS }),
  },
  { route: 'DELETE /teams/:id', statuses: [401, 403, 204], buildRequest: buildTeamRequest },
  {
    route: 'GET /teams/:id/matches',
    statuses: [401, 200, 200],
    buildRequest: async (owner) => ({ ...(await buildTeamRequest(owner)), query: { period: 'past' } }),
  },
  { route: 'GET /teams/:id/record', statuses: [401, 200, 200], buildRequest: buildTeamRequest },
  {
    route: 'PUT /teams/:id/leader',
    statuses: [401, 403, 200],
    async buildRequest(owner, server) {
      const { teamId, userId } = await createMembership(owner, server);
      return { params: { id: teamId }, body: { userId } };
    },
  },
  {
    route: 'DELETE /teams/:teamId/members/:userId',
    statuses: [401, 403, 204],
    buildRequest: async (owner, server) => ({ params: await createMembership(owner, server) }),
  },
  { route: 'GET /users/me/team-requests', statuses: [401, 200, 200] },
  { route: 'GET /teams/:id/applications', statuses: [401, 403, 200], buildRequest: buildTeamRequest },
  {
    route: 'POST /team-applications',
    statuses: [401, 201, 201],
    async buildRequest(_owner, server) {
      const team = await createTeam(await createPlayer(server));
      return { body: { id: randomUUID(), teamId: team.id } };
    },
  },
  {
    route: 'PATCH /team-applications/:id',
    statuses: [401, 403, 200],
    async buildRequest(owner, server) {
      const application = await applyToTeam(await createPlayer(server), await createTeam(owner));
      return { ...identifyResource(application), body: { status: 'approved' } };
    },
  },
  {
    route: 'GET /teams/:id/free-agents',
    statuses: [401, 403, 200],
    buildRequest: async (owner) => ({
      ...(await buildTeamRequest(owner)),
      query: { region: LONDON.id, position: 'MF' },
    }),
  },
  { route: 'GET /teams/:id/offers', statuses: [401, 403, 200], buildRequest: buildTeamRequest },
  {
    route: 'POST /offers',
    statuses: [401, 403, 201],
    async buildRequest(owner, server) {
      const { id: teamId } = await createTeam(owner);
      const { id: userId } = await createPlayer(server, { isFreeAgent: true });
      return { body: { id: randomUUID(), teamId, userId, position: 'MF', message: 'Come and play.' } };
    },
  },
  { route: 'GET /offers/:id', statuses: [401, 404, 200], buildRequest: buildOfferRequest },
  {
    route: 'PATCH /offers/:id',
    statuses: [401, 403, 200],
    buildRequest: async (owner, server) => ({
      ...(await buildOfferRequest(owner, server)),
      body: { status: 'expired' },
    }),
  },
  { route: 'GET /teams/:id/posts', statuses: [401, 200, 200], buildRequest: buildTeamRequest },
  {
    route: 'PUT /teams/:teamId/posts/:id',
    statuses: [401, 403, 200],
    buildRequest: async (owner) => ({
      params: { teamId: (await createTeam(owner)).id, id: randomUUID() },
      body: { positions: ['GK'], message: 'Goalkeeper needed.' },
    }),
  },
  {
    route: 'DELETE /teams/:teamId/posts/:id',
    statuses: [401, 403, 204],
    async buildRequest(owner) {
      const { teamId, id } = await createRecruitPost(owner, await createTeam(owner));
      return { params: { teamId, id } };
    },
  },
];
