// Media URLs, and whose they are.
import { mediaUrlField } from '@core/records';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { media } from './tables';

const PREFIX = '/media/';

export const mediaUrlOf = (id: string) => PREFIX + id;

export const mediaIdOf = (url: unknown) =>
  url ? mediaUrlField.safeParse(url).data?.slice(PREFIX.length) : undefined;

/** The URLs of those among `ids` that the account has uploaded. */
export async function ownMediaUrls(db: Db, ownerId: string, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await db
    .select({ id: media.id })
    .from(media)
    .where(and(inArray(media.id, ids), eq(media.ownerId, ownerId)));
  return new Set(rows.map(({ id }) => mediaUrlOf(id)));
}
