import { databaseConfigSchema, readEnvironment } from './config';
import { runMigrations } from './db/migrations';
import { createLogger } from './logger';

const { DATABASE_URL } = readEnvironment(databaseConfigSchema);
createLogger().info({ appliedMigrations: await runMigrations(DATABASE_URL) }, 'database is up to date');
