// Decides when to sync: soon after a write, on a gentle timer, and with backoff after a failure.

const AFTER_WRITE_MS = 150;
const IDLE_MS = 60_000;
const FIRST_RETRY_MS = 2000;

type Sync = (options: { pull: boolean }) => Promise<void>;

export class SyncScheduler {
  private timer?: ReturnType<typeof setTimeout>;
  private writeTimer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly sync: Sync,
    private readonly onOutcome: (failure: unknown) => void,
  ) {}

  /** Syncs both ways now, whatever the backoff. */
  now(): Promise<void> {
    return this.run(true);
  }

  soon(): void {
    this.now().catch(() => {});
  }

  /** While retries are backing off, a write waits for the next one. */
  afterWrite(): void {
    if (this.failures > 0 || this.stopped) return;
    clearTimeout(this.writeTimer);
    this.writeTimer = setTimeout(() => this.run(false).catch(() => {}), AFTER_WRITE_MS);
  }

  /** Another call got no answer: look again shortly, so that "offline" does not outstay its cause. */
  afterSilence(): void {
    if (this.failures === 0) this.plan(FIRST_RETRY_MS);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    clearTimeout(this.writeTimer);
  }

  private async run(pull: boolean): Promise<void> {
    try {
      await this.sync({ pull });
      if (pull) this.plan(IDLE_MS);
      this.failures = 0;
      if (!this.stopped) this.onOutcome(null);
    } catch (error) {
      // The random part keeps devices from returning to a restarted server all at once.
      const ceilingMs = Math.min(IDLE_MS, FIRST_RETRY_MS * 2 ** this.failures++);
      this.plan(ceilingMs * (0.5 + Math.random() / 2));
      if (!this.stopped) this.onOutcome(error);
      throw error;
    }
  }

  private plan(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => this.soon(), delayMs);
  }
}
