import { chatMessageQuerySchema, idParamsSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { markChatNotificationRead } from '../notifications';
import { authenticateRequest } from '../sessions';
import { listMessages } from './service';

export function createChatRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/matches/:id/messages', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listMessages(context, userId, id, chatMessageQuerySchema.parse(request.query)));
  });

  router.post('/matches/:id/messages/read', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await markChatNotificationRead(context.pool, userId, idParamsSchema.parse(request.params).id);
    response.status(204).end();
  });

  return router;
}
