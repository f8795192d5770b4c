import {
  applicationUpdateSchema,
  idParamsSchema,
  invitationUpdateSchema,
  newApplicationSchema,
  newInvitationSchema,
} from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { createInvitation, updateInvitation } from './invitationService';
import { getMatchDetail } from './matchDetail';
import { createApplication, updateApplication } from './service';

export function createApplicationsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/matches/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getMatchDetail(context.pool, userId, id, context.clock.now()));
  });

  router.post('/applications', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response
      .status(201)
      .json(await createApplication(context, userId, newApplicationSchema.parse(request.body)));
  });

  router.patch('/applications/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await updateApplication(context, userId, id, applicationUpdateSchema.parse(request.body)));
  });

  router.post('/match-invitations', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response
      .status(201)
      .json(await createInvitation(context, userId, newInvitationSchema.parse(request.body)));
  });

  router.patch('/match-invitations/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await updateInvitation(context, userId, id, invitationUpdateSchema.parse(request.body)));
  });

  return router;
}
