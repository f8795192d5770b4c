import { randomUUID } from 'node:crypto';

import type { Match } from '@nearpost/domain';
import supertest, { type Agent, type Test } from 'supertest';
import { vi } from 'vitest';

import { connectChatClient, type ServerAddress } from '../../testing/factories/chat';
import type { TestPlayer } from '../../testing/factories/players';
import { buildRecord, buildSamples } from '../../testing/factories/records';

export const MATCH_CAPACITY = 2;
const RETRY_OPTIONS = { timeout: 50_000, interval: 20 };

type LoadOptions = {
  processes: ServerAddress[];
  host: TestPlayer;
  /** More than `MATCH_CAPACITY`. */
  applicants: TestPlayer[];
  /** A match of `host`. */
  chatMatch: Match;
};

/** Runs four loops of writes and reads until `stop`. Like the app, it retries a failure with the same id. */
export function startMixedLoad({ processes, host, applicants, chatMatch }: LoadOptions) {
  const acknowledgedIds = {
    match: [] as string[],
    application: [] as string[],
    approval: [] as string[],
    sampleSeries: [] as string[],
    message: [] as string[],
  };
  const errorCodes = new Set<string>();
  let attemptCount = 0;
  let isRunning = true;

  /** Round robin, as a load balancer without health checks does it. */
  function selectProcess() {
    attemptCount += 1;
    return processes[attemptCount % processes.length];
  }

  function sendWithRetry(player: TestPlayer, buildRequest: (api: Agent) => Test) {
    return vi.waitFor(async () => {
      const request = buildRequest(supertest(selectProcess().url));
      const response = await request.auth(player.accessToken, { type: 'bearer' });
      if (!response.ok) errorCodes.add(response.body.error.code);
      if (response.serverError) throw response.error;
      return response;
    }, RETRY_OPTIONS);
  }

  async function sendWrite(
    kind: keyof typeof acknowledgedIds,
    player: TestPlayer,
    buildRequest: (api: Agent) => Test,
  ) {
    const response = await sendWithRetry(player, buildRequest);
    if (response.ok) acknowledgedIds[kind].push(response.body.id);
  }

  /** Creates a match, and approves more applications than it has slots, concurrently. */
  async function fillMatch() {
    const matchId = randomUUID();
    await sendWrite('match', host, (api) =>
      api.post('/matches').send({
        id: matchId,
        type: 'general',
        sport: 'soccer',
        stadiumId: chatMatch.stadiumId,
        startAt: chatMatch.startAt,
        durationMin: 90,
        capacity: MATCH_CAPACITY,
      }),
    );
    const applications = applicants.map((player) => ({ player, id: randomUUID() }));
    await Promise.all(
      applications.map(({ player, id }) =>
        sendWrite('application', player, (api) =>
          api.post('/applications').send({ id, matchId, kind: 'general' }),
        ),
      ),
    );
    await Promise.all(
      applications.map(({ id }) =>
        sendWrite('approval', host, (api) => api.patch(`/applications/${id}`).send({ status: 'approved' })),
      ),
    );
    await sendWithRetry(host, (api) => api.get(`/matches/${matchId}`));
  }

  async function uploadRecord() {
    const record = buildRecord();
    await sendWithRetry(host, (api) => api.post('/records').send(record));
    await sendWrite('sampleSeries', host, (api) =>
      api.put(`/records/${record.id}/samples`).send(buildSamples()),
    );
    await sendWithRetry(host, (api) => api.get('/records'));
  }

  async function sendMessage() {
    const id = randomUUID();
    await vi.waitFor(async () => {
      const client = await connectChatClient(selectProcess(), host.accessToken);
      const { error } = await client
        .sendMessage(chatMatch.id, 'Hello', id)
        .finally(() => client.socket.close());
      if (!error) return;
      errorCodes.add(error.code);
      throw new Error(`message:send was refused with ${error.code}`);
    }, RETRY_OPTIONS);
    acknowledgedIds.message.push(id);
  }

  const loops = [fillMatch, fillMatch, uploadRecord, sendMessage].map((runIteration) => ({
    runIteration,
    iterationCount: 0,
  }));
  const completion = Promise.all(
    loops.map(async (loop) => {
      for (; isRunning; loop.iterationCount += 1) await loop.runIteration();
    }),
  );

  return {
    acknowledgedIds,
    /** The code of every error response and refused message. */
    errorCodes,
    /** Resolves when each loop has completed `count` more iterations. */
    async waitForIterations(count: number) {
      for (const loop of loops) loop.iterationCount = 0;
      await vi.waitUntil(() => loops.every((loop) => loop.iterationCount >= count), RETRY_OPTIONS);
    },
    async stop() {
      isRunning = false;
      await completion;
    },
  };
}
