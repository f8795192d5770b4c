import { socialGrantSchema, socialStartSchema } from '@nearpost/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { createAuthRateLimit } from '../http/rateLimits';
import { CALLBACK_PATH, completeAuthorization, exchangeGrant, startAuthorization } from './service';

const callbackQuerySchema = z.object({ state: z.base64url() }).catchall(z.string());

export function createSocialAuthRouter(context: ServiceContext): Router {
  const router = Router();
  const rateLimit = createAuthRateLimit(context);

  router.post('/auth/social/start', rateLimit, async (request, response) => {
    response.json(await startAuthorization(context, socialStartSchema.parse(request.body)));
  });

  router.get(CALLBACK_PATH, async (request, response) => {
    const query = callbackQuerySchema.safeParse(request.query).data;
    const deepLink = query && (await completeAuthorization(context, query));
    if (deepLink) return response.redirect(deepLink);

    // A person reads this response in the browser, so it is not JSON.
    response
      .status(400)
      .type('text')
      .send('This sign-in has expired. Close this page and try again in Nearpost.');
  });

  router.post('/auth/social/exchange', rateLimit, async (request, response) => {
    response.json(await exchangeGrant(context, socialGrantSchema.parse(request.body)));
  });

  return router;
}
