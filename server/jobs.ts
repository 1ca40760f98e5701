// Periodic work. Every API process runs every job, so a job must be safe beside a twin of itself.
import type { FastifyBaseLogger } from 'fastify';

interface Job {
  name: string;
  everyMs: number;
  work: () => Promise<unknown>;
}

export class Jobs {
  private readonly jobs: Job[] = [];
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly running = new Map<Job, Promise<unknown>>();

  /** The job runs once when the server starts, then at this interval. */
  every(name: string, everyMs: number, work: Job['work']): void {
    this.jobs.push({ name, everyMs, work });
  }

  start(log: FastifyBaseLogger): void {
    for (const job of this.jobs) {
      const tick = () => {
        if (this.running.has(job)) return;
        const run = job
          .work()
          .catch((err: unknown) => log.error({ err, job: job.name }, 'job failed'))
          .finally(() => this.running.delete(job));
        this.running.set(job, run);
      };
      tick();
      this.timers.push(setInterval(tick, job.everyMs).unref());
    }
  }

  /** Runs each job now, and rejects if one fails. */
  async runAll(): Promise<void> {
    for (const job of this.jobs) await job.work();
  }

  /** Resolves when the runs under way have ended. */
  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.running.values());
  }
}
