import { credentialsSchema, registrationSchema } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { createAuthRateLimit } from '../http/rateLimits';
import { getAuthOptions, registerUser, signInUser } from './service';

export function createAuthRouter(context: ServiceContext): Router {
  const router = Router();
  const rateLimit = createAuthRateLimit(context);

  router.get('/auth/options', (_request, response) => {
    response.json(getAuthOptions(context));
  });

  router.post('/auth/register', rateLimit, async (request, response) => {
    response.status(201).json(await registerUser(context, registrationSchema.parse(request.body)));
  });

  router.post('/auth/login', rateLimit, async (request, response) => {
    response.json(await signInUser(context, credentialsSchema.parse(request.body), String(request.ip)));
  });

  return router;
}
