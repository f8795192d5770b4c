import { ACCOUNT_CASES } from './accounts';
import { CHAT_CASES } from './chat';
import { DISCOVERY_CASES } from './discovery';
import { IMAGE_CASES } from './images';
import { MATCH_CASES } from './matches';
import { RECORD_CASES } from './records';
import type { RouteCase } from './routeCase';
import { TEAM_CASES } from './teams';

export { arrangeRequest, type RouteCase, sendRequest } from './routeCase';

/** At least one case for each route. Include optional fields: the malformed input tests replace each field. */
export const ROUTE_CASES: RouteCase[] = [
  { route: 'GET /health', statuses: [200, 200, 200] },
  ...ACCOUNT_CASES,
  ...CHAT_CASES,
  ...DISCOVERY_CASES,
  ...IMAGE_CASES,
  ...MATCH_CASES,
  ...RECORD_CASES,
  ...TEAM_CASES,
];

export function getRouteCase(route: string) {
  return ROUTE_CASES.find((routeCase) => routeCase.route === route)!;
}
