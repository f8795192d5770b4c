import { passwordChangeSchema, passwordResetSchema, resetCodeRequestSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { createAuthRateLimit } from '../http/rateLimits';
import { authenticateRequest } from '../sessions';
import { changePassword, requestResetCode, resetPassword } from './service';

export function createPasswordsRouter(context: ServiceContext): Router {
  const router = Router();
  const rateLimit = createAuthRateLimit(context);

  router.post('/auth/password-reset', rateLimit, async (request, response) => {
    await requestResetCode(context, resetCodeRequestSchema.parse(request.body));
    response.status(202).end();
  });

  router.post('/auth/password-reset/confirm', rateLimit, async (request, response) => {
    response.json(await resetPassword(context, passwordResetSchema.parse(request.body)));
  });

  router.put('/users/me/password', rateLimit, async (request, response) => {
    const identity = await authenticateRequest(context, request);
    await changePassword(context, identity, passwordChangeSchema.parse(request.body));
    response.status(204).end();
  });

  return router;
}
