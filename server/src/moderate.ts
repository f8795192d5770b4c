import { databaseConfigSchema, readEnvironment } from './config';
import { systemClock } from './context';
import { assertDatabaseMigrated } from './db/migrationStatus';
import { createPool } from './db/pool';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';
import { runOperatorCommand } from './moderation';

const { DATABASE_URL } = readEnvironment(databaseConfigSchema);
await assertDatabaseMigrated(DATABASE_URL).catch(exitWithError);

const pool = createPool(DATABASE_URL, createLogger());
const { exitCode, output } = await runOperatorCommand({ pool, clock: systemClock }, process.argv.slice(2));
await pool.end();

(exitCode === 0 ? process.stdout : process.stderr).write(`${output}\n`);
process.exitCode = exitCode;
