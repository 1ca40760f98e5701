// Fetches what changed on the server since each resource's cursor.
import { LIMITS, type Resource } from '@core/records';

import type { SyncContext } from './context';
import { RESOURCES } from './replica';

export async function pullAll(context: SyncContext): Promise<void> {
  // Every resource runs to its end, so that no pull outlives the replay's lock.
  const outcomes = await Promise.allSettled(RESOURCES.map((name) => pullResource(context, name)));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

async function pullResource({ replica, transport }: SyncContext, resource: Resource) {
  let page = await transport.pull(resource, replica.cursors.get(resource) ?? null);
  for (let cursor; (cursor = page.at(-1)?.syncedAt);) {
    const [records, reached] = [page, cursor];
    const keep = async () => {
      await replica.commit(() => records.flatMap((record) => replica.accept(resource, record)));
      // Apart and afterwards, because a phone's storage has no transaction over several keys.
      await replica.commit(() => [[`cursor/${resource}`, reached]]);
    };
    const isFull = records.length >= LIMITS.recordsPerPage;
    [page] = await Promise.all([isFull ? transport.pull(resource, reached) : [], keep()]);
  }
}
