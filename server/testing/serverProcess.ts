import { once } from 'node:events';
import { createInterface } from 'node:readline';

import supertest from 'supertest';

import { spawnScript } from './entryPoints';
import type { TestServer } from './testServer';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `npm start` on a free port of 127.0.0.1, and resolves when it listens. */
export async function startServerProcess(env: Record<string, string>) {
  const child = spawnScript('start', { HOST: '127.0.0.1', PORT: '0', ...env });
  child.stderr.pipe(process.stderr);
  const logLines = createInterface(child.stdout);
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  /** Resolves with the next log entry that has `message`. */
  function waitForLogEntry(message: string) {
    return new Promise<Record<string, unknown>>((resolve, reject) => {
      logLines.on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === message) resolve(entry);
      });
      void exitCode.then((code) => reject(new Error(`Exited with ${code} before logging "${message}".`)));
    });
  }

  const url = `http://127.0.0.1:${(await waitForLogEntry('listening')).port}`;
  return {
    url,
    guest: supertest(url),
    waitForLogEntry,
    /** Sends `signal`, and resolves with the exit code, which is null if the signal ended the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Starts a process that shares the database, tokens and rate limits of `server`. */
export function startPeerProcess({ context: { config } }: TestServer, env: Record<string, string> = {}) {
  return startServerProcess({
    DATABASE_URL: config.DATABASE_URL,
    JWT_SECRET: config.JWT_SECRET,
    API_RATE_LIMIT_PER_MINUTE: String(config.API_RATE_LIMIT_PER_MINUTE),
    AUTH_RATE_LIMIT_PER_MINUTE: String(config.AUTH_RATE_LIMIT_PER_MINUTE),
    ...env,
  });
}
