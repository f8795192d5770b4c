import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { runWithConnection } from './connection';

const UNDEFINED_TABLE = '42P01';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'migrations';

async function selectAppliedNames(client: pg.Client): Promise<string[]> {
  try {
    const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map((row) => row.name);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) return [];
    throw error;
  }
}

/** Accepts the migrations of a newer release, so that this release can restart during a deployment. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await runWithConnection(databaseUrl, selectAppliedNames);
  const pendingFileName = (await readdir(MIGRATIONS_DIRECTORY)).find(
    (fileName) => fileName.endsWith('.sql') && !appliedNames.includes(basename(fileName, '.sql')),
  );
  if (pendingFileName) {
    throw new Error(`The database lacks migration ${pendingFileName}. Run "npm run db:migrate".`);
  }
}
