import { formationInputSchema, idParamsSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { getFormation, saveFormation } from './service';

/** `:id` is the match's id. The caller's side selects the team. */
export function createFormationsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/formations/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await getFormation(context, userId, idParamsSchema.parse(request.params).id));
  });

  router.put('/formations/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const matchId = idParamsSchema.parse(request.params).id;
    response.json(await saveFormation(context, userId, matchId, formationInputSchema.parse(request.body)));
  });

  return router;
}
