// Proposal numbers, which run per account and year.
import { and, eq, max } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { proposalNumbers } from './tables';

const written = ({ year, serial }: { year: number; serial: number }) =>
  `${year}-${String(serial).padStart(3, '0')}`;

export async function reservedNumber(tx: Db, projectId: string): Promise<string | null> {
  const [row] = await tx
    .select()
    .from(proposalNumbers)
    .where(eq(proposalNumbers.projectId, projectId));
  return row ? written(row) : null;
}

/** The caller holds the account's lock. */
export async function reserveNumber(tx: Db, ownerId: string, projectId: string, year: number) {
  const [last] = await tx
    .select({ serial: max(proposalNumbers.serial) })
    .from(proposalNumbers)
    .where(and(eq(proposalNumbers.ownerId, ownerId), eq(proposalNumbers.year, year)));
  const row = { projectId, ownerId, year, serial: (last?.serial ?? 0) + 1 };
  await tx.insert(proposalNumbers).values(row);
  return written(row);
}
