import { NotFoundError } from '@nearpost/domain';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountDeletionRouter } from './accountDeletion';
import { createActivityRouter } from './activity';
import { createApplicationsRouter } from './applications';
import { createAuthRouter } from './auth';
import { createBlocksRouter } from './blocks';
import { createChatRouter } from './chat';
import type { ServiceContext } from './context';
import { createDiscoveryRouter } from './discovery';
import { createFormationsRouter } from './formations';
import { createHealthRouter } from './health';
import { createHostingRouter } from './hosting';
import { createErrorHandler } from './http/errorHandler';
import { createApiRateLimit } from './http/rateLimits';
import { createRequestLog } from './http/requestLog';
import { createImagesRouter } from './images';
import { createMatchesRouter } from './matches';
import { createModerationRouter } from './moderation';
import { createNotificationsRouter } from './notifications';
import { createPasswordsRouter } from './passwords';
import { createProfilesRouter } from './profiles';
import { createRecordsRouter } from './records';
import { createRecruitmentRouter } from './recruitment';
import { createRegionsRouter } from './regions';
import { createRostersRouter } from './rosters';
import { createSessionsRouter } from './sessions';
import { createSocialAuthRouter } from './socialAuth';
import { createStadiumsRouter } from './stadiums';
import { createTeamsRouter } from './teams';
import { createUsersRouter } from './users';

/** In matching order: a router with a literal path, such as /users/me, precedes one with /users/:id. */
const ROUTER_FACTORIES = [
  createHealthRouter,
  createMatchesRouter,
  createHostingRouter,
  createApplicationsRouter,
  createActivityRouter,
  createNotificationsRouter,
  createChatRouter,
  createFormationsRouter,
  createRecruitmentRouter,
  createTeamsRouter,
  createRostersRouter,
  createStadiumsRouter,
  createRegionsRouter,
  createImagesRouter,
  createSessionsRouter,
  createAuthRouter,
  createSocialAuthRouter,
  createPasswordsRouter,
  createUsersRouter,
  createAccountDeletionRouter,
  createBlocksRouter,
  createProfilesRouter,
  createModerationRouter,
];

export function createApp(context: ServiceContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLog(context.logger), helmet(), createApiRateLimit(context), compression());
  app.use((_request, response, next) => {
    // Keeps personal data out of proxies and the phone's HTTP cache. A route may override it.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  // These precede the shared body parser: discovery reads no body, and records has its own size limits.
  app.use(createDiscoveryRouter(context), createRecordsRouter(context));

  app.use(express.json({ limit: '100kb' }));
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(context));

  app.use(() => {
    throw new NotFoundError('page');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
