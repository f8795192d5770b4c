import { regionQuerySchema } from '@nearpost/domain';
import { Router } from 'express';

import { getRegion, searchRegions } from './service';

export function createRegionsRouter(): Router {
  const router = Router();

  router.get('/regions', (request, response) => {
    response.json({ items: searchRegions(regionQuerySchema.parse(request.query)), nextCursor: null });
  });

  router.get('/regions/:id', (request, response) => {
    response.json(getRegion(request.params.id));
  });

  return router;
}
