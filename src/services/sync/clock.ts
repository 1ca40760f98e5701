// The server's time as this device knows it: its own clock plus the last offset measured.
import type { Disk } from '../storage/types';

const OFFSET_KEY = 'clock-offset';
/** A smaller change is network delay, and not worth a write. */
const NOTABLE_DRIFT_MS = 2000;

export class ServerClock {
  private offsetMs = 0;
  private storedOffsetMs = 0;

  constructor(
    private readonly disk: Disk,
    private readonly deviceNow: () => number,
  ) {}

  async load(): Promise<void> {
    this.offsetMs = this.storedOffsetMs = Number(await this.disk.get(OFFSET_KEY)) || 0;
  }

  observe(serverTimeMs: number): void {
    this.offsetMs = serverTimeMs - this.deviceNow();
    if (Math.abs(this.offsetMs - this.storedOffsetMs) < NOTABLE_DRIFT_MS) return;
    this.storedOffsetMs = this.offsetMs;
    // If this write fails, the next reply measures the offset again.
    this.disk.write([[OFFSET_KEY, String(this.offsetMs)]]).catch(() => {});
  }

  now(): string {
    return new Date(this.deviceNow() + this.offsetMs).toISOString();
  }
}

/** `wanted`, unless that would not beat the stamp of the version it replaces. */
export function stampAfter(previous: string | undefined, wanted: string): string {
  if (previous === undefined || wanted > previous) return wanted;
  return new Date(Date.parse(previous) + 1).toISOString();
}
