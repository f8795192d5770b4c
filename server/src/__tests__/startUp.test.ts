import { describe, expect, it, onTestFinished } from 'vitest';

import { startDatabaseProxy } from '../../testing/databaseProxy';
import { runScript } from '../../testing/entryPoints';
import { setUpTestServer } from '../../testing/setUpTestServer';
import { createUnmigratedDatabase } from '../../testing/testDatabase';

const server = await setUpTestServer();
const VALID_VARIABLES = { DATABASE_URL: server.databaseUrl, JWT_SECRET: 's'.repeat(32), PORT: '0' };

function buildFailure(stderrLine: RegExp) {
  return { exitCode: 1, stdout: '', stderr: expect.stringMatching(new RegExp(`^${stderrLine.source}\n$`)) };
}

it.each(['start', 'db:migrate'] as const)(
  'npm run %s reports an unreachable database in one line',
  async (scriptName) => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(proxy.stop);
    proxy.startOutage();

    const result = await runScript(scriptName, { ...VALID_VARIABLES, DATABASE_URL: proxy.url });

    expect(result).toEqual(buildFailure(/Cannot connect to DATABASE_URL: .+/));
  },
);

describe('npm start', () => {
  it('reports an unmigrated database in one line', async () => {
    const database = await createUnmigratedDatabase();
    onTestFinished(database.drop);

    const result = await runScript('start', { ...VALID_VARIABLES, DATABASE_URL: database.url });

    expect(result).toEqual(
      buildFailure(/The database lacks migration \w+\.sql\. Run "npm run db:migrate"\./),
    );
  });

  it('reports a port in use in one line', async () => {
    const result = await runScript('start', { ...VALID_VARIABLES, PORT: new URL(server.url).port });

    expect(result).toEqual(buildFailure(/Cannot listen on HOST=127\.0\.0\.1 PORT=\d+: .*already in use.*/));
  });
});
