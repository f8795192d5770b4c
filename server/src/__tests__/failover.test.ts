import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  runWithBlockedWrites,
  terminateConnections,
  waitForBlockedConnections,
} from '../../testing/databaseFaults';
import { connectChatClient, sendMessage } from '../../testing/factories/chat';
import { createMatch } from '../../testing/factories/matches';
import { createPlayer } from '../../testing/factories/players';
import { startPeerProcess } from '../../testing/serverProcess';
import { startTestServer } from '../../testing/testServer';
import { MATCH_CAPACITY, startMixedLoad } from './mixedLoad';

const ITERATIONS_PER_PHASE = 5;

// This server only creates the fixtures. The load goes to the two processes.
const server = await startTestServer();
const [killedProcess, survivingProcess] = await Promise.all([
  startPeerProcess(server, { PGAPPNAME: 'killed' }),
  startPeerProcess(server, { PGAPPNAME: 'surviving' }),
]);
const host = await createPlayer(server, { healthSyncConsent: true });
const applicants = await Promise.all(Array.from({ length: 2 * MATCH_CAPACITY }, () => createPlayer(server)));
const chatMatch = await createMatch(server, host);
const chatClient = await connectChatClient(survivingProcess, host.accessToken);
chatClient.socket.io.reconnection(true).reconnectionDelay(100);
let load: ReturnType<typeof startMixedLoad>;

/** Notifications are written last, so the fault interrupts transactions that have written everything else. */
function injectFault(causeFault: () => Promise<void>) {
  return runWithBlockedWrites(server.pool, 'notifications', causeFault);
}

async function killProcessDuringWrite() {
  // The whole load can be blocked on the other process, so this one gets a request of its own.
  const request = killedProcess.guest
    .post('/applications')
    .auth(applicants[0].accessToken, { type: 'bearer' })
    .send({ matchId: chatMatch.id, kind: 'general' });
  const requestCompletion = Promise.allSettled([request]);
  await waitForBlockedConnections(server.pool, 'killed');
  await killedProcess.stop('SIGKILL');
  await requestCompletion;
}

async function terminateConnectionsDuringWrites() {
  // At most one blocked connection is a chat message's, so the second is an HTTP request's.
  await waitForBlockedConnections(server.pool, 'surviving', 2);
  await terminateConnections(server.pool, 'surviving');
}

async function selectIds(sql: string) {
  return (await server.pool.query(sql)).rows.map((row) => row.id);
}

beforeAll(async () => {
  load = startMixedLoad({ processes: [killedProcess, survivingProcess], host, applicants, chatMatch });
  await load.waitForIterations(ITERATIONS_PER_PHASE);
  await injectFault(killProcessDuringWrite);
  await load.waitForIterations(ITERATIONS_PER_PHASE);
  await injectFault(terminateConnectionsDuringWrites);
  await load.waitForIterations(ITERATIONS_PER_PHASE);
  await load.stop();
});

afterAll(async () => {
  chatClient.socket.close();
  await Promise.allSettled([load.stop(), killedProcess.stop(), survivingProcess.stop()]);
  await server.stop();
});

describe('after one process is killed under load and the other loses its database connections', () => {
  it.each([
    ['match', 'SELECT id FROM matches'],
    ['application', 'SELECT id FROM applications'],
    ['approval', `SELECT id FROM applications WHERE status = 'approved'`],
    ['sampleSeries', 'SELECT record_id AS id FROM record_samples'],
    ['message', 'SELECT id FROM chat_messages'],
  ] as const)('every acknowledged %s is stored', async (kind, sql) => {
    const acknowledgedIds = load.acknowledgedIds[kind];

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(3 * ITERATIONS_PER_PHASE);
    expect(await selectIds(sql)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('every match has exactly its capacity in slots, players and approvals', async () => {
    const { rows } = await server.pool.query(
      `SELECT DISTINCT
         (SELECT count(*) FROM slots WHERE match_id = matches.id) AS "slotCount",
         (SELECT count(DISTINCT filled_by) FROM slots WHERE match_id = matches.id) AS "playerCount",
         (SELECT count(*) FROM applications WHERE match_id = matches.id AND status = 'approved') AS "approvalCount"
       FROM matches WHERE id = ANY ($1)`,
      [load.acknowledgedIds.match],
    );

    expect(rows).toEqual([
      { slotCount: MATCH_CAPACITY, playerCount: MATCH_CAPACITY, approvalCount: MATCH_CAPACITY },
    ]);
  });

  it('every approval has one notification', async () => {
    const approvals = await server.pool.query(
      `SELECT match_id, user_id FROM applications WHERE status = 'approved' ORDER BY match_id, user_id`,
    );
    const notifications = await server.pool.query(
      `SELECT ref_id AS match_id, user_id FROM notifications WHERE kind = 'approval' ORDER BY ref_id, user_id`,
    );

    expect(notifications.rows).toEqual(approvals.rows);
  });

  it('the interrupted requests failed with database_unavailable, not internal_error', () => {
    expect(load.errorCodes).toContain('database_unavailable');
    expect(load.errorCodes).not.toContain('internal_error');
  });

  it('a socket from before the faults reconnects and receives new messages', async () => {
    await vi.waitUntil(() => chatClient.socket.connected, { timeout: 20_000 });
    await chatClient.joinRoom(chatMatch.id);

    const message = await sendMessage(server, host, chatMatch.id, 'Back again');

    await expect.poll(() => chatClient.messages, { timeout: 20_000 }).toContainEqual(message);
  });
});
