import { abuseReportSchema, idParamsSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { blockPlayer, createAbuseReport } from './service';

export function createModerationRouter(context: ServiceContext): Router {
  const router = Router();

  router.put('/blocks/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await blockPlayer(context, { blockerId: userId, blockedId: idParamsSchema.parse(request.params).id });
    response.status(204).end();
  });

  router.post('/abuse-reports', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await createAbuseReport(context, userId, abuseReportSchema.parse(request.body));
    response.status(204).end();
  });

  return router;
}
