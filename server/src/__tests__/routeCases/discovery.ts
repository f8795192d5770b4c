import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@nearpost/domain';

import { addParticipant } from '../../../testing/factories/applications';
import { createTeamMatch } from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { LONDON } from '../../../testing/factories/regions';
import { createStadium } from '../../../testing/factories/stadiums';
import { createTeam } from '../../../testing/factories/teams';
import type { TestServer } from '../../../testing/testServer';
import { identifyResource, type RouteCase } from './routeCase';

const { id: region, lat, lng, timeZone } = LONDON;
const bbox = [lng - 1, lat - 1, lng + 1, lat + 1].join();

/** Creates a match with all that guests must not see: a host, a team member, a player and notes. */
async function createListedMatch(owner: TestPlayer, server: TestServer) {
  const match = await createTeamMatch(server, owner, await createTeam(owner), {
    slots: [{ side: 'home', position: 'GK' }],
    notes: 'The gate code is 4821',
  });
  await addParticipant(owner, await createPlayer(server, { nickname: 'Amara' }), match);
  return { id: match.id, date: getLocalDate(match.startAt, timeZone), stadiumId: match.stadiumId };
}

export const DISCOVERY_CASES: RouteCase[] = [
  {
    route: 'GET /regions',
    statuses: [200, 200, 200],
    buildRequest: () => ({ query: { query: 'london', timeZone, lat, lng } }),
  },
  { route: 'GET /regions/:id', statuses: [200, 200, 200], buildRequest: () => identifyResource(LONDON) },
  {
    route: 'GET /matches',
    statuses: [200, 200, 200],
    async buildRequest(owner, server) {
      const { date, stadiumId } = await createListedMatch(owner, server);
      return { query: { date, region, stadiumId, type: 'team', sport: 'soccer' } };
    },
  },
  {
    route: 'GET /matches/days',
    statuses: [200, 200, 200],
    async buildRequest(owner, server) {
      await createListedMatch(owner, server);
      return { query: { region, type: 'team', sport: 'soccer' } };
    },
  },
  {
    route: 'GET /share/matches/:id',
    statuses: [200, 200, 200],
    buildRequest: async (owner, server) => identifyResource(await createListedMatch(owner, server)),
  },
  {
    route: 'GET /stadiums/pins',
    statuses: [200, 200, 200],
    async buildRequest(owner, server) {
      const { date } = await createListedMatch(owner, server);
      return { query: { date, bbox } };
    },
  },
  {
    route: 'GET /stadiums',
    statuses: [200, 200, 200],
    buildRequest: async (owner) => ({ query: { query: (await createStadium(owner)).name, region } }),
  },
  {
    route: 'GET /stadiums/area',
    statuses: [200, 200, 200],
    async buildRequest(owner) {
      await createStadium(owner);
      return { query: { bbox } };
    },
  },
  { route: 'GET /stadiums/nearby', statuses: [401, 200, 200], buildRequest: () => ({ query: { lat, lng } }) },
  {
    route: 'POST /stadiums',
    statuses: [401, 201, 201],
    buildRequest: () => ({
      body: { id: randomUUID(), name: 'Lea Meadow', address: '14 Towpath Road', lat, lng, region },
    }),
  },
];
