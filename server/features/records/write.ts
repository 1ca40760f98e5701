// The one way a record is written, whether it came by PUT, DELETE or in a batch.
import { WRITABLE, type Project, type RecordOf, type WritableResource } from '@core/records';
import type { Db } from '../../adapters/database/types';
import { notFound, parseOrRefuse, Refusal } from '../../http/errors';
import { isoOf, MINUTE_MS } from '../../time';
import { takeStamps } from '../accounts/clock';
import { completed } from './complete';
import { NOUNS, storeRecords } from './queries';
import { movedByOlderWrite, RULES, type Rule } from './rules';
import { WorkingSet, type Write } from './workingSet';

type Written = RecordOf<WritableResource>;

const MOST_AHEAD_MS = 5 * MINUTE_MS;

/** For a change that comes with no stamp of its own, and must win over the stored record. */
export const stampOver = ({ updatedAt }: { updatedAt: string }, nowMs: number) =>
  isoOf(Math.max(nowMs, Date.parse(updatedAt) + 1));

/** Applies the writes in order. Each gives its record as it now stands, or its own refusal. */
export async function writeRecords(
  tx: Db,
  ownerId: string,
  writes: readonly Write[],
  nowMs: number,
): Promise<(Written | Refusal)[]> {
  const firstStamp = await takeStamps(tx, ownerId, nowMs, writes.length);
  const set = await WorkingSet.load(tx, ownerId, writes);
  const refusals = writes.map((write) => refusalFrom(() => apply(set, write, nowMs)));

  const changes = set.changes();
  // Cascades change more records than were written. The row is locked, so the stamps run on.
  const extra = changes.length - writes.length;
  if (extra > 0) await takeStamps(tx, ownerId, nowMs, extra);
  await storeRecords(tx, ownerId, changes, firstStamp);
  return writes.map(({ resource, record }, at) => refusals[at] ?? set.get(resource, record.id)!);
}

export async function writeRecord(tx: Db, ownerId: string, write: Write, nowMs: number) {
  const [outcome] = await writeRecords(tx, ownerId, [write], nowMs);
  if (outcome instanceof Refusal) throw outcome;
  return outcome!;
}

function refusalFrom(attempt: () => void): Refusal | null {
  try {
    attempt();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function apply(set: WorkingSet, write: Write, nowMs: number): void {
  const { resource, record } = write;
  if (set.isForeign(resource, record.id)) throw notFound(NOUNS[resource]);
  if (resource === 'profiles' && record.id !== set.ownerId) {
    throw new Refusal(404, 'not_found', "A profile's id is the accountId given at sign-in.");
  }
  const incoming = parseOrRefuse(WRITABLE[resource], completed(set, write));
  if (Date.parse(incoming.updatedAt) > nowMs + MOST_AHEAD_MS) {
    const message = "updatedAt is more than 5 minutes ahead of the server's clock.";
    throw new Refusal(422, 'clock_ahead', message, { field: 'updatedAt' });
  }

  const stored = set.get(resource, record.id);
  const ties = write.winsTie && incoming.updatedAt === stored?.updatedAt;
  if (!stored || ties || incoming.updatedAt > stored.updatedAt) {
    const rule = RULES[resource] as Rule<Written>;
    set.put(resource, rule(set, incoming, stored, nowMs));
  } else if (resource === 'projects') {
    const moved = movedByOlderWrite(stored as Project, incoming as Project);
    if (moved) set.put(resource, moved);
  }
}
