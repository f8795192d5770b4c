import { configSchema, readEnvironment } from './config';
import { type ServiceContext, systemClock } from './context';
import { createApp } from './createApp';
import { createPool } from './db/pool';
import { createLogger } from './logger';
import { serveUntilSignal } from './serveUntilSignal';

const config = readEnvironment(configSchema);
const logger = createLogger();
const context: ServiceContext = {
  config,
  logger,
  pool: createPool(config.DATABASE_URL, logger),
  clock: systemClock,
  mailer: null,
};

await serveUntilSignal(context, createApp(context));
