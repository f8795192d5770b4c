import { SECOND_MS } from '@nearpost/domain';
import { createStore } from 'zustand';

import { Mutex } from '@/lib/mutex';

import { requestEarlierUploads, saveOptOut, sendOptIn, sendOptOut } from './consent';
import { hasPendingOptOut, isTaskDue, resetAttempts, selectNextTask } from './queueQueries';
import { restoreRecords } from './restore';
import { deleteServerCopies } from './serverCopies';
import type { SyncContext } from './syncContext';
import { attemptTask } from './taskHandlers';

/** After a failure that counts as no task's attempt, such as an unreachable server. */
const INTERRUPTION_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Runs one user's sync queue, one step at a time. The queue is in the record store, so a new engine
 * continues where the last one stopped. A user's action never overlaps a step.
 */
export class SyncEngine {
  /** Holds true once a restore has succeeded. */
  readonly isRestoreComplete = createStore<boolean>(() => false);
  private readonly mutex = new Mutex();
  private stepAbortController = new AbortController();
  private currentRun: Promise<void> | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private isRunRequested = false;
  private pendingRestoreCount = 0;

  constructor(private readonly context: SyncContext) {}

  /** Synchronizes now, and runs the queue after each commit to the store. Returns the stop function. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribe = this.context.store.subscribe(() => void this.runQueue());
    void this.synchronize();

    return () => {
      this.isStarted = false;
      unsubscribe();
      clearTimeout(this.retryTimeout);
      this.stepAbortController.abort();
    };
  }

  /** Runs the due tasks and restores the server's records. Never rejects: a failure schedules a retry. */
  synchronize(): Promise<void> {
    this.pendingRestoreCount += 1;
    return this.runQueue();
  }

  retryFailedTasks(): Promise<void> {
    return this.context.store.write((database) => resetAttempts(database, this.context.userId));
  }

  grantConsent(): Promise<void> {
    return this.runUserAction(sendOptIn);
  }

  /** When offline, rejects after it has stopped sample uploads on this phone. */
  async revokeConsent(): Promise<void> {
    // Neither waits for the other: each must take effect even if the other fails.
    await Promise.all([saveOptOut(this.context), this.runUserAction(sendOptOut)]);
  }

  uploadEarlierSamples(): Promise<void> {
    return this.runUserAction(requestEarlierUploads);
  }

  deleteServerCopies(): Promise<void> {
    return this.runUserAction(deleteServerCopies);
  }

  /** Aborts a sample transfer in progress, so that the user does not wait for it. Its task stays queued. */
  private runUserAction(action: (context: SyncContext) => Promise<void>): Promise<void> {
    this.stepAbortController.abort();
    return this.mutex.runExclusive(() => action(this.context));
  }

  /** Concurrent calls share one run. */
  private runQueue(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= this.runUntilIdle();
    return this.currentRun;
  }

  private async runUntilIdle(): Promise<void> {
    clearTimeout(this.retryTimeout);
    let delayMs: number | null;
    do {
      this.isRunRequested = false;
      delayMs = await this.mutex.runExclusive(() => this.runStep()).catch(() => INTERRUPTION_RETRY_DELAY_MS);
    } while (delayMs === 0 || this.isRunRequested);

    this.currentRun = null;
    if (this.isStarted && delayMs !== null) {
      this.retryTimeout = setTimeout(() => void this.runQueue(), delayMs);
    }
  }

  /** Returns the delay before the next step in milliseconds, or null when there is nothing left to do. */
  private async runStep(): Promise<number | null> {
    if (!this.isStarted) return null;
    const { store, userId } = this.context;
    this.stepAbortController = new AbortController();

    if (await store.read((database) => hasPendingOptOut(database, userId))) {
      await sendOptOut(this.context);
      return 0;
    }

    const nowMs = Date.now();
    const task = await store.read((database) => selectNextTask(database, userId, nowMs));
    if (task && isTaskDue(task, nowMs)) {
      await attemptTask(this.context, task, this.stepAbortController.signal);
      return 0;
    }

    if (this.pendingRestoreCount > 0) {
      await this.runRestore();
      return 0;
    }
    return task && task.nextAttemptAtMs - nowMs;
  }

  /** A request made during the restore stays pending, because this restore may have read older data. */
  private async runRestore(): Promise<void> {
    const requestCount = this.pendingRestoreCount;
    await restoreRecords(this.context);
    this.pendingRestoreCount -= requestCount;
    this.isRestoreComplete.setState(true);
  }
}
