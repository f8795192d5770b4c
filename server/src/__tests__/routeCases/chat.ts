import { DAY_MS } from '@nearpost/domain';

import { createMatch, getInstantAfter } from '../../../testing/factories/matches';
import { createNotification } from '../../../testing/factories/notifications';
import { identifyResource, type RouteCase } from './routeCase';

export const CHAT_CASES: RouteCase[] = [
  {
    route: 'GET /matches/:id/messages',
    statuses: [401, 403, 200],
    buildRequest: async (owner, server) => ({
      ...identifyResource(await createMatch(server, owner)),
      query: {
        afterSentAt: getInstantAfter(server, -DAY_MS),
        beforeSentAt: getInstantAfter(server, DAY_MS),
        order: 'desc',
      },
    }),
  },
  {
    route: 'POST /matches/:id/messages/read',
    statuses: [401, 204, 204],
    buildRequest: async (owner, server) => identifyResource(await createMatch(server, owner)),
  },
  { route: 'GET /notifications', statuses: [401, 200, 200] },
  { route: 'GET /notifications/unread-count', statuses: [401, 200, 200] },
  { route: 'POST /notifications/read', statuses: [401, 204, 204] },
  {
    route: 'POST /notifications/:id/read',
    statuses: [401, 404, 204],
    buildRequest: async (owner, server) => identifyResource(await createNotification(server, owner)),
  },
];
