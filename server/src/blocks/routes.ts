import { idParamsSchema, pageQuerySchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { deleteBlock } from './queries';
import { listBlockedPlayers } from './service';

/** PUT /blocks/:id is in moderation/, because it depends on features that import this one. */
export function createBlocksRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/blocks', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await listBlockedPlayers(context, userId, pageQuerySchema.parse(request.query)));
  });

  router.delete('/blocks/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await deleteBlock(context.pool, {
      blockerId: userId,
      blockedId: idParamsSchema.parse(request.params).id,
    });
    response.status(204).end();
  });

  return router;
}
