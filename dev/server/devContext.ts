import { configSchema } from '../../server/src/config';
import { type Mailer, type ServiceContext, systemClock } from '../../server/src/context';
import { createPool } from '../../server/src/db/pool';
import { createLogger } from '../../server/src/logger';
import { DEV_DATABASE_URL } from './databases';
import { LOCAL_PROVIDER_NAME } from './localIdentityProvider';
import { DEV_API_PORT } from './ports';

const consoleMailer: Mailer = {
  sendEmail: async ({ to, subject, text }) => console.log(`\nEmail to ${to}: ${subject}\n${text}\n`),
};

export function createDevContext(): ServiceContext {
  const logger = createLogger('warn');
  const config = configSchema.parse({
    DATABASE_URL: DEV_DATABASE_URL,
    JWT_SECRET: 'development-secret-of-at-least-32-characters',
    // A phone on the same network must reach the API, as it reaches Metro.
    HOST: '0.0.0.0',
    PORT: DEV_API_PORT,
    PUBLIC_URL: `http://localhost:${DEV_API_PORT}`,
    OIDC_PROVIDER_NAME: LOCAL_PROVIDER_NAME,
  });
  return {
    config,
    logger,
    pool: createPool(DEV_DATABASE_URL, logger),
    clock: systemClock,
    mailer: consoleMailer,
    identityProvider: null,
  };
}
