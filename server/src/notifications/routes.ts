import { idParamsSchema, pageQuerySchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { countUnreadNotifications } from './queries';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './service';

export function createNotificationsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await listNotifications(context, userId, pageQuerySchema.parse(request.query)));
  });

  router.get('/notifications/unread-count', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await countUnreadNotifications(context.pool, userId));
  });

  router.post('/notifications/read', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await markAllNotificationsRead(context, userId);
    response.status(204).end();
  });

  router.post('/notifications/:id/read', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await markNotificationRead(context, userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  return router;
}
