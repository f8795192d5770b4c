import { type DeletionStatus, idParamsSchema, reauthenticationSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { createAuthRateLimit } from '../http/rateLimits';
import { authenticateRequest } from '../sessions';
import { isUserDeleted } from './queries';
import { deleteAccount } from './service';

export function createAccountDeletionRouter(context: ServiceContext): Router {
  const router = Router();

  router.delete('/users/me', createAuthRateLimit(context), async (request, response) => {
    const { userId } = await authenticateRequest(context, request);
    await deleteAccount(context, userId, reauthenticationSchema.parse(request.body));
    response.status(204).end();
  });

  // Public, because a phone that lost the deletion's response has no valid session.
  router.get('/users/:id/deletion', async (request, response) => {
    const isDeleted = await isUserDeleted(context.pool, idParamsSchema.parse(request.params).id);
    response.json({ isDeleted } satisfies DeletionStatus);
  });

  return router;
}
