import {
  nearbyStadiumQuerySchema,
  type NearbyStadiums,
  newStadiumSchema,
  stadiumAreaQuerySchema,
  stadiumQuerySchema,
} from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { selectStadiumsInBounds } from './queries';
import { addStadium, getDefaultRegionId, listNearbyStadiums, searchStadiums } from './service';

export function createStadiumsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/stadiums', async (request, response) => {
    response.json(await searchStadiums(context, stadiumQuerySchema.parse(request.query)));
  });

  router.get('/stadiums/area', async (request, response) => {
    const { bbox } = stadiumAreaQuerySchema.parse(request.query);
    response.json({ items: await selectStadiumsInBounds(context.pool, bbox), nextCursor: null });
  });

  router.get('/stadiums/nearby', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const pin = nearbyStadiumQuerySchema.parse(request.query);
    response.json({
      items: await listNearbyStadiums(context, pin),
      nextCursor: null,
      defaultRegion: await getDefaultRegionId(context, userId, pin),
    } satisfies NearbyStadiums);
  });

  router.post('/stadiums', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.status(201).json(await addStadium(context, userId, newStadiumSchema.parse(request.body)));
  });

  return router;
}
