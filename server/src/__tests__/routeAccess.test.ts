import { readFile } from 'node:fs/promises';

import type { Router } from 'express';
import { describe, expect, it } from 'vitest';

import { createPlayer } from '../../testing/factories/players';
import { setUpTestServer } from '../../testing/setUpTestServer';
import { createApp } from '../createApp';
import { arrangeRequest, ROUTE_CASES, type RouteCase, sendRequest } from './routeCases';

const server = await setUpTestServer({ hasIdentityProvider: true });

function listRoutes(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? listRoutes(handle as Router) : [];
  });
}

const servedRoutes = new Set(listRoutes(createApp(server.context).router));

async function sendRequestAs(caller: 'guest' | 'unrelatedUser' | 'owner', routeCase: RouteCase) {
  const { owner, request } = await arrangeRequest(server, routeCase);
  if (caller === 'guest') return sendRequest(server.guest, routeCase.route, request);

  const player = caller === 'owner' ? owner : await createPlayer(server, { healthSyncConsent: true });
  return sendRequest(player.api, routeCase.route, request);
}

async function selectPrivateValues() {
  const { rows } = await server.pool.query(
    `SELECT unnest(ARRAY[id::text, nickname, email]) AS value FROM users
     UNION SELECT notes FROM matches WHERE notes <> ''`,
  );
  return rows.map((row) => row.value);
}

describe('every route that Express serves', () => {
  it('is in ROUTE_CASES', () => {
    expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(servedRoutes);
  });

  it('is in docs/api.md', async () => {
    const markdown = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');

    const documentedRoutes = markdown.match(/(?<=^\| `)[A-Z]+ \/[^`?]*/gm);

    expect(new Set(documentedRoutes)).toEqual(servedRoutes);
  });
});

describe('the statuses for a guest, an unrelated user and the owner', () => {
  it.each(ROUTE_CASES)('are $statuses on $route', async (routeCase) => {
    const guestResponse = await sendRequestAs('guest', routeCase);
    const unrelatedUserResponse = await sendRequestAs('unrelatedUser', routeCase);
    const ownerResponse = await sendRequestAs('owner', routeCase);

    expect([guestResponse.status, unrelatedUserResponse.status, ownerResponse.status]).toEqual(
      routeCase.statuses,
    );
  });
});

describe('the response to a guest', () => {
  const publicReads = ROUTE_CASES.filter(
    ({ route, statuses }) => route.startsWith('GET') && statuses[0] === 200,
  );

  it.each(publicReads)('has no user id, nickname, email or notes on $route', async (routeCase) => {
    const { headers, text } = await sendRequestAs('guest', routeCase);

    const responseText = JSON.stringify({ headers, text });
    const leakedValues = (await selectPrivateValues()).filter((value) => responseText.includes(value));
    expect(leakedValues).toEqual([]);
  });
});
