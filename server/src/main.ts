import { configSchema, readEnvironment } from './config';
import { type ServiceContext, systemClock } from './context';
import { createApp } from './createApp';
import { createPool } from './db/pool';
import { createLogger } from './logger';
import { createSmtpMailer } from './passwords';
import { serveUntilSignal } from './serveUntilSignal';
import { createConfiguredProvider } from './socialAuth';

const config = readEnvironment(configSchema);
const logger = createLogger();
const context: ServiceContext = {
  config,
  logger,
  pool: createPool(config.DATABASE_URL, logger),
  clock: systemClock,
  mailer: createSmtpMailer(config),
  identityProvider: createConfiguredProvider(config),
};

await serveUntilSignal(context, createApp(context));
