import { matchDayQuerySchema, matchListQuerySchema, stadiumPinQuerySchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { selectStadiumPins } from './queries';
import { listMatchDays, listMatches } from './service';

/** Every route is public, and ignores the access token. */
export function createDiscoveryRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/matches', async (request, response) => {
    response.json(await listMatches(context, matchListQuerySchema.parse(request.query)));
  });

  router.get('/matches/days', async (request, response) => {
    const query = matchDayQuerySchema.parse(request.query);
    response.json({ items: await listMatchDays(context, query), nextCursor: null });
  });

  router.get('/stadiums/pins', async (request, response) => {
    const query = stadiumPinQuerySchema.parse(request.query);
    response.json({ items: await selectStadiumPins(context.pool, query), nextCursor: null });
  });

  return router;
}
