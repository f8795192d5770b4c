import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config';

export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

export type Email = { to: string; subject: string; text: string };
export type Mailer = { sendEmail(email: Email): Promise<void> };

/** The dependencies that an entry point passes to every route and service function. */
export type ServiceContext = {
  config: Config;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  /** Null when email is not configured. */
  mailer: Mailer | null;
};
