import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@nearpost/domain';

import { addParticipant, applyToMatch, inviteTeam } from '../../../testing/factories/applications';
import { buildFormationInput } from '../../../testing/factories/formations';
import { createMatch, createTeamMatch, getInstantAfter } from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { createStadium } from '../../../testing/factories/stadiums';
import { createTeam, createTeamWithLeader } from '../../../testing/factories/teams';
import type { TestServer } from '../../../testing/testServer';
import { identifyResource, type RouteCase } from './routeCase';

const HOME_SLOT = { side: 'home', position: 'GK' } as const;

async function createOwnedTeamMatch(owner: TestPlayer, server: TestServer) {
  return createTeamMatch(server, owner, await createTeam(owner), { slots: [HOME_SLOT] });
}

async function createRivalTeam(server: TestServer) {
  return (await createTeamWithLeader(server, { name: 'Dockside' })).team;
}

async function buildMatchFields(owner: TestPlayer, server: TestServer) {
  return {
    stadiumId: (await createStadium(owner)).id,
    startAt: getInstantAfter(server, 2 * DAY_MS),
    durationMin: 60,
    capacity: 1,
    slots: [HOME_SLOT],
    feeNote: '£5',
    notes: 'Bring bibs.',
  };
}

export const MATCH_CASES: RouteCase[] = [
  {
    route: 'POST /matches',
    statuses: [401, 403, 201],
    buildRequest: async (owner, server) => ({
      body: {
        id: randomUUID(),
        type: 'team',
        sport: 'soccer',
        homeTeamId: (await createTeam(owner)).id,
        invitedTeamId: (await createRivalTeam(server)).id,
        ...(await buildMatchFields(owner, server)),
      },
    }),
  },
  {
    route: 'GET /matches/:id',
    statuses: [401, 200, 200],
    buildRequest: async (owner, server) => identifyResource(await createMatch(server, owner)),
  },
  {
    route: 'PATCH /matches/:id',
    statuses: [401, 403, 200],
    buildRequest: async (owner, server) => ({
      ...identifyResource(await createOwnedTeamMatch(owner, server)),
      body: {
        ...(await buildMatchFields(owner, server)),
        isAcceptingApplications: false,
        status: 'confirmed',
      },
    }),
  },
  {
    route: 'PATCH /matches/:id',
    statuses: [401, 403, 200],
    async buildRequest(owner, server) {
      const match = await createOwnedTeamMatch(owner, server);
      const { leader } = await createTeamWithLeader(server, { name: 'Dockside' });
      await addParticipant(owner, leader, match, { kind: 'team' });
      server.clock.setTime(match.endAt);
      return { ...identifyResource(match), body: { score: { home: 2, away: 1 } } };
    },
  },
  {
    route: 'POST /matches/:id/slots',
    statuses: [401, 403, 201],
    buildRequest: async (owner, server) => ({
      ...identifyResource(await createOwnedTeamMatch(owner, server)),
      body: { id: randomUUID(), ...HOME_SLOT },
    }),
  },
  {
    route: 'DELETE /matches/:id/slots/:slotId',
    statuses: [401, 403, 204],
    async buildRequest(owner, server) {
      const match = await createOwnedTeamMatch(owner, server);
      return { params: { id: match.id, slotId: match.slots[0].id } };
    },
  },
  {
    route: 'POST /applications',
    statuses: [401, 409, 201],
    async buildRequest(owner, server) {
      const match = await createOwnedTeamMatch(await createPlayer(server), server);
      const team = await createTeam(owner, { name: 'Dockside' });
      return { body: { id: randomUUID(), matchId: match.id, kind: 'team', teamId: team.id } };
    },
  },
  {
    route: 'POST /applications',
    statuses: [401, 201, 201],
    async buildRequest(_owner, server) {
      const match = await createOwnedTeamMatch(await createPlayer(server), server);
      return { body: { matchId: match.id, kind: 'mercenary', slotId: match.slots[0].id } };
    },
  },
  {
    route: 'PATCH /applications/:id',
    statuses: [401, 403, 200],
    async buildRequest(owner, server) {
      const application = await applyToMatch(await createPlayer(server), await createMatch(server, owner));
      return { ...identifyResource(application), body: { status: 'approved' } };
    },
  },
  {
    route: 'POST /match-invitations',
    statuses: [401, 403, 201],
    async buildRequest(owner, server) {
      const match = await createOwnedTeamMatch(owner, server);
      return { body: { id: randomUUID(), matchId: match.id, teamId: (await createRivalTeam(server)).id } };
    },
  },
  {
    route: 'PATCH /match-invitations/:id',
    statuses: [401, 403, 200],
    async buildRequest(owner, server) {
      const host = await createPlayer(server);
      const match = await createOwnedTeamMatch(host, server);
      const invitation = await inviteTeam(host, match, await createTeam(owner, { name: 'Dockside' }));
      return { ...identifyResource(invitation), body: { status: 'accepted' } };
    },
  },
  {
    route: 'GET /formations/:id',
    statuses: [401, 403, 200],
    buildRequest: async (owner, server) => identifyResource(await createOwnedTeamMatch(owner, server)),
  },
  {
    route: 'PUT /formations/:id',
    statuses: [401, 403, 200],
    buildRequest: async (owner, server) => ({
      ...identifyResource(await createOwnedTeamMatch(owner, server)),
      body: buildFormationInput([owner]),
    }),
  },
  {
    route: 'GET /users/me/activity',
    statuses: [401, 200, 200],
    buildRequest: () => ({ query: { period: 'past' } }),
  },
  { route: 'GET /users/me/schedule', statuses: [401, 200, 200] },
];
