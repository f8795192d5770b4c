import { userUpdateSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { authenticateRequest } from '../sessions';
import { getUser } from './queries';
import { updateUser } from './service';

export function createUsersRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/users/me', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await getUser(context.pool, userId));
  });

  router.patch('/users/me', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await updateUser(context, userId, userUpdateSchema.parse(request.body)));
  });

  return router;
}
