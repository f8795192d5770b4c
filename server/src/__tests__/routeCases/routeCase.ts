import type { Agent } from 'supertest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import type { TestServer } from '../../../testing/testServer';

export type RouteRequest = {
  /** Inserted into the path without percent-encoding. */
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  image?: Buffer;
};

export type RouteCase = {
  /** The method and path, as the router declares them. */
  route: string;
  statuses: [guest: number, unrelatedUser: number, owner: number];
  /** Creates the resources that the route needs, and returns a request that succeeds for `owner`. */
  buildRequest?(owner: TestPlayer, server: TestServer): RouteRequest | Promise<RouteRequest>;
};

export function identifyResource({ id }: { id: string }): RouteRequest {
  return { params: { id } };
}

/** Creates a new owner with new resources. */
export async function arrangeRequest(server: TestServer, routeCase: RouteCase) {
  const owner = await createPlayer(server, { nickname: 'Priya', healthSyncConsent: true });
  const request: RouteRequest = (await routeCase.buildRequest?.(owner, server)) ?? {};
  return { owner, request };
}

export function sendRequest(client: Agent, route: string, { params, query = {}, body, image }: RouteRequest) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_placeholder, name) => params![name]);
  const request = client[method.toLowerCase() as 'get'](path).query(query);
  if (image) return request.attach('image', image, 'image.png');
  return body === undefined ? request : request.type('json').send(JSON.stringify(body));
}
