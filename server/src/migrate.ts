import { databaseConfigSchema, readEnvironment } from './config';
import { runMigrations } from './db/migrations';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';

const { DATABASE_URL } = readEnvironment(databaseConfigSchema);
const appliedMigrations = await runMigrations(DATABASE_URL).catch(exitWithError);
createLogger().info({ appliedMigrations }, 'database is up to date');
