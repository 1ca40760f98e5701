// The version of what is stored on the device, and the steps that bring older data up to it.
import type { Disk } from './types';

const VERSION_KEY = 'format';

/** May be cut short and run again, so it must cope with data that it has already changed. */
export type FormatStep = (disk: Disk) => Promise<void>;

/** The first step turns version 1 into 2, and so on. Adding a step is what raises the version. */
const FORMAT_STEPS: readonly FormatStep[] = [];

export class NewerFormatError extends Error {
  constructor() {
    super('The data on this device is from a newer version of the app. Update the app to open it.');
    this.name = 'NewerFormatError';
  }
}

/** Call before any other use of the disk. Data of a newer version is refused and left untouched. */
export function prepareDisk(disk: Disk, steps = FORMAT_STEPS): Promise<{ fresh: boolean }> {
  return disk.exclusive(VERSION_KEY, async () => {
    const current = steps.length + 1;
    const stored = await disk.get(VERSION_KEY);
    if (stored === null) {
      await disk.write([[VERSION_KEY, String(current)]]);
      return { fresh: true };
    }
    let version = Number(stored);
    if (!(version >= 1 && version <= current)) throw new NewerFormatError();
    for (const step of steps.slice(version - 1)) {
      await step(disk);
      await disk.write([[VERSION_KEY, String(++version)]]);
    }
    return { fresh: false };
  });
}
