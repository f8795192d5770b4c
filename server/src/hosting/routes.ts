import { idParamsSchema, idSchema, matchUpdateSchema, newMatchSchema, newSlotSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { createMatch } from './creation';
import { updateMatch } from './service';
import { addMercenarySlot, removeMercenarySlot } from './slots';

const slotParamsSchema = idParamsSchema.extend({ slotId: idSchema });

export function createHostingRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/matches', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.status(201).json(await createMatch(context, userId, newMatchSchema.parse(request.body)));
  });

  router.patch('/matches/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await updateMatch(context, userId, id, matchUpdateSchema.parse(request.body)));
  });

  router.post('/matches/:id/slots', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.status(201).json(await addMercenarySlot(context, userId, id, newSlotSchema.parse(request.body)));
  });

  router.delete('/matches/:id/slots/:slotId', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    const { id, slotId } = slotParamsSchema.parse(request.params);
    await removeMercenarySlot(context, userId, id, slotId);
    response.sendStatus(204);
  });

  return router;
}
