import { matchPeriodQuerySchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { listActivity, listSchedule } from './service';

export function createActivityRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/users/me/activity', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await listActivity(context, userId, matchPeriodQuerySchema.parse(request.query)));
  });

  router.get('/users/me/schedule', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await listSchedule(context, userId));
  });

  return router;
}
