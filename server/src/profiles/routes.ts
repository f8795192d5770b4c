import { idParamsSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { readUploadedImage } from '../images';
import { authenticateRequest } from '../sessions';
import { getPlayerProfile, replaceAvatar } from './service';

export function createProfilesRouter(context: ServiceContext): Router {
  const router = Router();

  router.put('/users/me/avatar', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await replaceAvatar(context, userId, await readUploadedImage(request, response)));
  });

  router.delete('/users/me/avatar', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await replaceAvatar(context, userId, null));
  });

  router.get('/users/:id', async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    response.json(await getPlayerProfile(context, userId, idParamsSchema.parse(request.params).id));
  });

  return router;
}
