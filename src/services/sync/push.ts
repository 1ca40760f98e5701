// Replays the queue in order, in batches, and settles each entry by the server's answer to it.
import { ApiError, isPassingStatus } from '../api/errors';
import { stampAfter } from './clock';
import type { SyncContext } from './context';
import { dependantsOf, dependsOn, unpark } from './edits';
import { dropEntry, putEntry, type Change, type Replica } from './replica';
import type { QueueEntry, QueuedUpload, QueuedWrite, Refusal } from './types';

const BATCH_WRITES = 200;
/** At three bytes a character, still well under the server's limit for a body. */
const BATCH_CHARACTERS = 1_000_000;
/** A whole request refused with one of these is at fault itself. Any other may be a proxy's doing. */
const BAD_CONTENT = [400, 409, 413, 415, 422];
const MOST_RESTAMPS = 3;
const NO_RESULT = {
  status: 502,
  error: { code: 'no_result', message: 'The reply was cut short.' },
};

/** Resolves when only parked entries are left. Rejects, keeping the rest, when it must wait. */
export async function pushQueue(context: SyncContext): Promise<void> {
  for (let restamps = 0; ;) {
    const waiting = context.replica.queue.entries().filter((entry) => !entry.refusal);
    const [first] = waiting;
    if (!first) return;
    try {
      if (first.resource === 'media') await pushUpload(context, first);
      else await pushWrites(context, leadingBatch(waiting));
    } catch (error) {
      const clockAhead = error instanceof ApiError && error.code === 'clock_ahead';
      if (!clockAhead || ++restamps > MOST_RESTAMPS) throw error;
      await context.replica.commit(() => restamped(context));
    }
  }
}

function leadingBatch(waiting: readonly QueueEntry[]): QueuedWrite[] {
  const batch: QueuedWrite[] = [];
  let characters = 0;
  for (const entry of waiting) {
    if (entry.resource === 'media' || batch.length === BATCH_WRITES) break;
    characters += JSON.stringify(entry.record).length;
    if (batch.length > 0 && characters > BATCH_CHARACTERS) break;
    batch.push(entry);
  }
  return batch;
}

async function pushWrites(context: SyncContext, batch: QueuedWrite[]): Promise<void> {
  const { replica, transport } = context;
  const results = await transport.push(batch).catch(refusalOfRequest);
  if (!Array.isArray(results)) {
    if (batch.length === 1) return replica.commit(() => batch.flatMap(parker(replica, results)));
    for (const entry of batch) await pushWrites(context, [entry]);
    return;
  }

  // After an entry that must wait, a refusal may only mean that its parent is not there yet.
  let mustWait: ApiError | undefined;
  await replica.commit(() => {
    const wakeable = replica.queue.entries().some((entry) => entry.refusal);
    const created = batch.filter(
      (entry, at) => results[at]?.status === 200 && isNew(replica, entry),
    );
    return batch.flatMap((entry, index) => {
      const result = results[index] ?? NO_RESULT;
      if ('record' in result) {
        const kept = replica.accept(entry.resource, result.record);
        return [...kept, ...acknowledged(replica, entry, wakeable)];
      }
      if (isPassingStatus(result.status) || result.error.code === 'clock_ahead') {
        mustWait ??= new ApiError(result.status, result.error);
      }
      const cameTooEarly = created.some(
        ({ position, record }) => position > entry.position && dependsOn(entry, record.id),
      );
      if (mustWait || cameTooEarly) return [];
      return parker(replica, { status: result.status, ...result.error })(entry);
    });
  });
  if (mustWait) throw mustWait;
}

async function pushUpload({ replica, files, transport }: SyncContext, entry: QueuedUpload) {
  const { id, mime } = entry.record;
  const bytes = await files.read(id);
  const refusal = bytes
    ? await transport.upload(id, mime, bytes).catch(refusalOfRequest)
    : { status: 410, code: 'file_missing', message: 'The image is no longer on this device.' };
  await replica.commit(() =>
    refusal ? parker(replica, refusal)(entry) : acknowledged(replica, entry, true),
  );
}

function refusalOfRequest(error: unknown): Refusal {
  if (error instanceof ApiError && BAD_CONTENT.includes(error.status)) return error;
  throw error;
}

/** Ends the entry and older ones of its record, and retries what was refused for want of it. */
function acknowledged(replica: Replica, entry: QueueEntry, wakeable: boolean): Change[] {
  const settled = replica.queue
    .of(entry.resource, entry.record.id)
    .filter((other) => other.position <= entry.position);
  const woken = wakeable && isNew(replica, entry) ? dependantsOf(replica, entry) : [];
  return [...woken.filter((other) => other.refusal).map(unpark), ...settled.map(dropEntry)];
}

function isNew(replica: Replica, { resource, record }: QueueEntry): boolean {
  return resource === 'media' || !replica.stored(resource, record.id);
}

function parker(replica: Replica, { status, code, message }: Refusal) {
  return (entry: QueueEntry): Change[] => {
    if (!replica.queue.at(entry.position)) return [];
    const newest = replica.queue.of(entry.resource, entry.record.id).at(-1);
    // A newer write of the record carries this one's changes, and gets its own answer.
    if (newest?.position !== entry.position) return [dropEntry(entry)];
    return [putEntry({ ...entry, refusal: { status, code, message } })];
  };
}

/** The refusal has just corrected the clock, so any stamp still in the future is wrong. */
function restamped({ replica, clock }: SyncContext): Change[] {
  const now = clock.now();
  const previous = new Map<string, string>();
  return replica.queue.entries().flatMap((entry) => {
    if (entry.resource === 'media') return [];
    const { id, updatedAt: old } = entry.record;
    const key = `${entry.resource}/${id}`;
    const before = previous.get(key) ?? replica.stored(entry.resource, id)?.updatedAt;
    const updatedAt = old > now ? stampAfter(before, now) : old;
    previous.set(key, updatedAt);
    if (updatedAt === old) return [];
    return [putEntry({ ...entry, record: { ...entry.record, updatedAt } } as QueuedWrite)];
  });
}
