import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE_MS } from '@nearpost/domain';

import { settleDueMatches } from './applications';
import type { ServiceContext } from './context';
import { purgeExpiredResetCodes } from './passwords';
import { purgeExpiredSessions } from './sessions';
import { purgeExpiredSocialSignIns } from './socialAuth';

/** Each job is idempotent, and safe to run in several processes at once. */
const JOBS = [settleDueMatches, purgeExpiredSessions, purgeExpiredResetCodes, purgeExpiredSocialSignIns];

export type JobScheduler = { stop(): Promise<void> };

export async function runJobs(context: ServiceContext): Promise<void> {
  for (const job of JOBS) {
    await job(context).catch((err: unknown) => context.logger.error({ err, job: job.name }, 'job failed'));
  }
}

/** Runs the jobs now and then once a minute. `stop` waits for a run in progress. */
export function scheduleJobs(context: ServiceContext): JobScheduler {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await runJobs(context);
      await delay(MINUTE_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilAborted();
  return {
    stop() {
      abortController.abort();
      return completion;
    },
  };
}
