import { pageQuerySchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { listNotifications } from './service';

export function createNotificationsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await listNotifications(context, userId, pageQuerySchema.parse(request.query)));
  });

  return router;
}
