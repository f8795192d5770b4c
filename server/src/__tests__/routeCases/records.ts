import { createMatch } from '../../../testing/factories/matches';
import type { TestPlayer } from '../../../testing/factories/players';
import {
  buildRecord,
  buildSamples,
  createRecord,
  createRecordWithSamples,
} from '../../../testing/factories/records';
import { identifyResource, type RouteCase } from './routeCase';

async function buildRecordRequest(owner: TestPlayer) {
  return identifyResource(await createRecordWithSamples(owner));
}

export const RECORD_CASES: RouteCase[] = [
  {
    route: 'POST /records',
    statuses: [401, 201, 201],
    async buildRequest(owner, server) {
      const record = buildRecord({ matchId: (await createMatch(server, owner)).id });
      return { body: record };
    },
  },
  { route: 'GET /records', statuses: [401, 200, 200] },
  { route: 'GET /records/checksum', statuses: [401, 200, 200] },
  { route: 'GET /records/:id', statuses: [401, 404, 200], buildRequest: buildRecordRequest },
  {
    route: 'PATCH /records/:id',
    statuses: [401, 404, 200],
    buildRequest: async (owner) => ({
      ...identifyResource(await createRecord(owner)),
      body: { matchId: null },
    }),
  },
  {
    route: 'PATCH /records/:id',
    statuses: [401, 409, 200],
    buildRequest: async (owner, server) => ({
      ...identifyResource(await createRecord(owner)),
      body: { matchId: (await createMatch(server, owner)).id },
    }),
  },
  { route: 'DELETE /records/:id', statuses: [401, 404, 204], buildRequest: buildRecordRequest },
  {
    route: 'PUT /records/:id/samples',
    statuses: [401, 404, 200],
    buildRequest: async (owner) => ({
      ...identifyResource(await createRecord(owner)),
      query: { restore: true, deletionCount: 0 },
      body: buildSamples(1),
    }),
  },
  { route: 'GET /records/:id/samples', statuses: [401, 404, 200], buildRequest: buildRecordRequest },
  { route: 'DELETE /records/:id/samples', statuses: [401, 404, 204], buildRequest: buildRecordRequest },
  { route: 'DELETE /users/me/samples', statuses: [401, 204, 204] },
];
