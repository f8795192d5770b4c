import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../testing/setUpTestServer';
import {
  describeField,
  type Field,
  listIdFields,
  listMalformedFields,
  MALFORMED_CURSORS,
  MALFORMED_PATH_SEGMENTS,
  replaceField,
  VALUES_OF_EACH_TYPE,
} from './malformedValues';
import { arrangeRequest, ROUTE_CASES, type RouteCase, sendRequest } from './routeCases';

const server = await setUpTestServer({ hasIdentityProvider: true });

/** Lists malformed values for each field of the route, and the ids that another user has already sent in it. */
async function prepareReplacements(routeCase: RouteCase): Promise<Field[]> {
  const { owner: otherUser, request } = await arrangeRequest(server, routeCase);
  await sendRequest(otherUser.api, routeCase.route, request);

  const { params = {}, query, body, image } = request;
  return [
    ...listIdFields({ params, body }),
    ...Object.keys(params).flatMap((name) =>
      MALFORMED_PATH_SEGMENTS.map((value) => ({ path: ['params', name], value })),
    ),
    ...listMalformedFields(query, ['query']),
    ...listMalformedFields(body, ['body']),
    ...(body ? VALUES_OF_EACH_TYPE.map((value) => ({ path: ['body'], value })) : []),
    ...(image ? [{ path: ['image'], value: image.subarray(0, image.length / 2) }] : []),
  ];
}

/** Sends the owner's valid request once with each of `replacements`, and describes those that yield a 5xx. */
async function findServerErrors(routeCase: RouteCase, replacements: Field[]) {
  const serverErrors: string[] = [];
  let { owner, request } = await arrangeRequest(server, routeCase);
  for (const replacement of replacements) {
    const response = await sendRequest(owner.api, routeCase.route, replaceField(request, replacement));
    if (response.serverError) serverErrors.push(describeField(replacement));

    // After a write, a rule could refuse the next request before its malformed value reaches SQL.
    const hasWritten = response.ok && !routeCase.route.startsWith('GET');
    if (hasWritten) ({ owner, request } = await arrangeRequest(server, routeCase));
  }
  return serverErrors;
}

// One test sends up to several hundred requests.
describe('no 5xx response', { timeout: 120_000 }, () => {
  const casesWithInput = ROUTE_CASES.filter(({ buildRequest }) => buildRequest);
  const readCases = ROUTE_CASES.filter(({ route }) => route.startsWith('GET'));

  it.each(casesWithInput)('follows an invalid value in any field of $route', async (routeCase) => {
    const replacements = await prepareReplacements(routeCase);

    expect(await findServerErrors(routeCase, replacements)).toEqual([]);
  });

  it.each(readCases)('follows a malformed cursor on $route', async (routeCase) => {
    const replacements = MALFORMED_CURSORS.map((value) => ({ path: ['query', 'cursor'], value }));

    expect(await findServerErrors(routeCase, replacements)).toEqual([]);
  });
});
