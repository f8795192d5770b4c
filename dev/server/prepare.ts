// Creates, migrates and seeds the development database. With --reset, drops it first.
import { parseArgs } from 'node:util';

import { runMigrations } from '../../server/src/db/migrations';
import { createDatabase, DEV_DATABASE_URL, dropDatabase, hasDatabase } from './databases';
import { seedDemoData } from './demo/seedDemoData';
import { getTestCredentials, TEST_LOGINS, TEST_PASSWORD } from './demo/testLogins';
import { createDevContext } from './devContext';
import { DEV_API_PORT, PREVIEW_PORT } from './ports';

const { host, pathname } = new URL(DEV_DATABASE_URL);
const databaseName = decodeURIComponent(pathname.slice(1));

function exitWithConnectionError(error: NodeJS.ErrnoException): never {
  console.error(
    `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}

async function seedDatabaseIfEmpty(): Promise<void> {
  const context = createDevContext();
  const { rowCount } = await context.pool.query('SELECT 1 FROM users LIMIT 1');
  if (rowCount === 0) {
    await seedDemoData(context);
    console.log(`Seeded ${databaseName} with the demo city.`);
  }
  await context.pool.end();
}

function printInstructions(): void {
  const logins = TEST_LOGINS.map(
    ({ nickname, role }) => `  ${getTestCredentials(nickname).email.padEnd(22)}${role}`,
  );
  console.log(`
Phone:    scan the QR code below with Expo Go, on the same network as this computer
Preview:  http://localhost:${PREVIEW_PORT}, at a phone's width
API:      http://localhost:${DEV_API_PORT}

Test logins (password ${TEST_PASSWORD}); the DEV tab at the screen's edge switches between them:
${logins.join('\n')}
`);
}

const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
const doesDatabaseExist = await hasDatabase(databaseName).catch(exitWithConnectionError);

if (values.reset) await dropDatabase(databaseName);
if (values.reset || !doesDatabaseExist) await createDatabase(databaseName);
await runMigrations(DEV_DATABASE_URL);
await seedDatabaseIfEmpty();
if (!values.reset) printInstructions();
