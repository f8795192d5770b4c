import {
  freeAgentQuerySchema,
  idParamsSchema,
  newOfferSchema,
  newTeamApplicationSchema,
  offerUpdateSchema,
  pageQuerySchema,
  recruitPostFieldsSchema,
  recruitPostParamsSchema,
  teamApplicationUpdateSchema,
} from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { applyToTeam, listTeamApplicants, updateTeamApplication } from './applicationService';
import { getVisibleOffer, listFreeAgents, listSentOffers, sendOffer, updateOffer } from './offerService';
import { selectPosts } from './postQueries';
import { closeRecruitPost, saveRecruitPost } from './postService';
import { listTeamRequests } from './requestService';

export function createRecruitmentRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/users/me/team-requests', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json({ items: await listTeamRequests(context, userId), nextCursor: null });
  });

  router.get('/teams/:id/applications', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listTeamApplicants(context, userId, id, pageQuerySchema.parse(request.query)));
  });

  router.post('/team-applications', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response
      .status(201)
      .json(await applyToTeam(context, userId, newTeamApplicationSchema.parse(request.body)));
  });

  router.patch('/team-applications/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(
      await updateTeamApplication(context, userId, id, teamApplicationUpdateSchema.parse(request.body)),
    );
  });

  router.get('/teams/:id/free-agents', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listFreeAgents(context, userId, id, freeAgentQuerySchema.parse(request.query)));
  });

  router.get('/teams/:id/offers', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listSentOffers(context, userId, id, pageQuerySchema.parse(request.query)));
  });

  router.post('/offers', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.status(201).json(await sendOffer(context, userId, newOfferSchema.parse(request.body)));
  });

  router.get('/offers/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await getVisibleOffer(context, userId, idParamsSchema.parse(request.params).id));
  });

  router.patch('/offers/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await updateOffer(context, userId, id, offerUpdateSchema.parse(request.body)));
  });

  router.get('/teams/:id/posts', async (request, response) => {
    await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json({ items: await selectPosts(context.pool, id), nextCursor: null });
  });

  router.put('/teams/:teamId/posts/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const key = recruitPostParamsSchema.parse(request.params);
    response.json(await saveRecruitPost(context, userId, key, recruitPostFieldsSchema.parse(request.body)));
  });

  router.delete('/teams/:teamId/posts/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await closeRecruitPost(context, userId, recruitPostParamsSchema.parse(request.params));
    response.sendStatus(204);
  });

  return router;
}
