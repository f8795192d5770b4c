import { abuseReportSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { createAbuseReport } from './service';

export function createModerationRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/abuse-reports', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await createAbuseReport(context, userId, abuseReportSchema.parse(request.body));
    response.status(204).end();
  });

  return router;
}
