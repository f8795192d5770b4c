import { idParamsSchema, newTeamSchema, teamQuerySchema, teamUpdateSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { readUploadedImage } from '../images';
import { authenticateRequest } from '../sessions';
import { selectUserTeams } from './queries';
import { createTeam, getTeamDetail, listTeams, replaceTeamLogo, updateTeam } from './service';

export function createTeamsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/teams', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await listTeams(context, userId, teamQuerySchema.parse(request.query)));
  });

  router.post('/teams', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.status(201).json(await createTeam(context, userId, newTeamSchema.parse(request.body)));
  });

  router.get('/users/me/teams', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json({ items: await selectUserTeams(context.pool, userId), nextCursor: null });
  });

  router.get('/teams/:id', async (request, response) => {
    await authenticateRequest(context, request);
    response.json(await getTeamDetail(context.pool, idParamsSchema.parse(request.params).id));
  });

  router.patch('/teams/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await updateTeam(context, userId, id, teamUpdateSchema.parse(request.body)));
  });

  router.put('/teams/:id/logo', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await replaceTeamLogo(context, userId, id, await readUploadedImage(request, response)));
  });

  router.delete('/teams/:id/logo', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await replaceTeamLogo(context, userId, id, null));
  });

  return router;
}
