import { idParamsSchema, leaderTransferSchema, teamMemberParamsSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { disbandTeam, removeTeamMember, transferLeadership } from './service';

export function createRostersRouter(context: ServiceContext): Router {
  const router = Router();

  router.delete('/teams/:teamId/members/:userId', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await removeTeamMember(context, userId, teamMemberParamsSchema.parse(request.params));
    response.sendStatus(204);
  });

  router.put('/teams/:id/leader', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const successor = {
      teamId: idParamsSchema.parse(request.params).id,
      ...leaderTransferSchema.parse(request.body),
    };
    response.json(await transferLeadership(context, userId, successor));
  });

  router.delete('/teams/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await disbandTeam(context, userId, idParamsSchema.parse(request.params).id);
    response.sendStatus(204);
  });

  return router;
}
