import { getBackoffDelayMs } from '@/shared/utils/backoff';

import { ApiError, isTransientError } from '../api/ApiError';

interface Job {
  task: () => Promise<void>;
  failureCount: number;
  /** The delay of a run that was requested while the job was running. */
  nextDelayMs?: number;
  timer?: ReturnType<typeof setTimeout>;
  execution?: Promise<void>;
}

class StoppedError extends Error {
  override readonly name = 'StoppedError';
}

/**
 * Runs background work that needs the server. Requests with one key are merged and never overlap.
 * A job waits while offline, and is retried with backoff unless the server refused it.
 */
export class JobRunner {
  private readonly jobs = new Map<string, Job>();
  private readonly stopHandlers = new Set<() => void>();
  private isStopped = false;

  constructor(private readonly isOnline: () => boolean) {}

  schedule(key: string, task: () => Promise<void>, delayMs = 0): void {
    if (this.isStopped) return;
    const existingJob = this.jobs.get(key);
    if (existingJob) {
      if (existingJob.execution) existingJob.nextDelayMs = delayMs;
      return;
    }
    const job = { task, failureCount: 0 };
    this.jobs.set(key, job);
    this.startAfter(key, job, delayMs);
  }

  /** Starts every waiting job at once. */
  resume(): void {
    this.jobs.forEach((job, key) => this.start(key, job));
  }

  /** Lets the UI run between batches of work. Throws once the runner has stopped. */
  async yieldToEventLoop(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (this.isStopped) throw new StoppedError();
  }

  /** Waits for `promise` without making `stop` wait for it. */
  waitUnlessStopped<Value>(promise: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const handleStop = (): void => reject(new StoppedError());
      this.stopHandlers.add(handleStop);
      void promise.then(resolve, reject).finally(() => this.stopHandlers.delete(handleStop));
      if (this.isStopped) handleStop();
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.stopHandlers.forEach((handleStop) => handleStop());
    this.jobs.forEach((job) => clearTimeout(job.timer));
    await Promise.all([...this.jobs.values()].map((job) => job.execution));
  }

  private startAfter(key: string, job: Job, delayMs: number): void {
    if (delayMs === 0) this.start(key, job);
    else job.timer = setTimeout(() => this.start(key, job), delayMs);
  }

  private start(key: string, job: Job): void {
    if (job.execution || this.isStopped || !this.isOnline()) return;
    clearTimeout(job.timer);
    // Deferred, so that a job scheduled inside a transaction starts after it.
    job.execution = Promise.resolve().then(() => this.execute(key, job));
  }

  private async execute(key: string, job: Job): Promise<void> {
    delete job.nextDelayMs;
    try {
      await job.task();
      job.failureCount = 0;
    } catch (error) {
      if (!this.isStopped && !isTransientError(error)) console.warn(`Job ${key} failed.`, error);
      const isRefused = error instanceof ApiError && !error.isTransient;
      if (!isRefused) job.nextDelayMs = getBackoffDelayMs(job.failureCount++);
    }
    delete job.execution;
    if (job.nextDelayMs === undefined || this.isStopped) this.jobs.delete(key);
    else this.startAfter(key, job, job.nextDelayMs);
  }
}
