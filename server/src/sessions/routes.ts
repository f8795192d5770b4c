import { refreshRequestSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { endSession, refreshSession } from './service';

export function createSessionsRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = refreshRequestSchema.parse(request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = refreshRequestSchema.parse(request.body);
    await endSession(context, refreshToken);
    response.status(204).end();
  });

  return router;
}
