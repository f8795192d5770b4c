import { idParamsSchema, matchPeriodQuerySchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { findSharedMatch, getTeamMatchRecord, listTeamMatches } from './service';
import { renderSharePage } from './sharePage';

export function createMatchesRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/teams/:id/matches', async (request, response) => {
    await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listTeamMatches(context, id, matchPeriodQuerySchema.parse(request.query)));
  });

  router.get('/teams/:id/record', async (request, response) => {
    await authenticateRequest(context, request);
    response.json(await getTeamMatchRecord(context, idParamsSchema.parse(request.params).id));
  });

  router.get('/share/matches/:id', async (request, response) => {
    const match = await findSharedMatch(context, request.params.id);
    response.status(match ? 200 : 404).send(renderSharePage(match));
  });

  return router;
}
