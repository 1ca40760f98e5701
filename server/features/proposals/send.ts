// Sends a proposal: its PDF, its snapshot and the project's new status are stored together.
import { proposalIdOf, withStatus } from '@core/projects';
import type { Item, Proposal, ProposalRequest } from '@core/records';
import { and } from 'drizzle-orm';
import type { Db } from '../../adapters/database/types';
import { notFound } from '../../http/errors';
import { isoOf } from '../../time';
import { takeStamps } from '../accounts/clock';
import { mediaIdOf, ownMediaUrls } from '../media/queries';
import { findRecord, liveIn, ownedBy, requireRecord, storeRecords } from '../records/queries';
import { notDraft } from '../records/rules';
import { records } from '../records/tables';
import { checkConsistent, checkCurrent, staleProposal } from './checks';
import { reservedNumber } from './numbers';
import { proposalPdfs } from './tables';

export const onlyDrafts = () => notDraft('Only a draft can be sent.');

export async function sendProposal(
  tx: Db,
  ownerId: string,
  request: ProposalRequest,
  pdf: Buffer,
  nowMs: number,
): Promise<Proposal> {
  const { projectId, snapshot } = request;
  const id = proposalIdOf(projectId);
  const firstStamp = await takeStamps(tx, ownerId, nowMs, 2);
  const project = await requireRecord(tx, ownerId, 'projects', projectId, 'projectId');
  const alreadySent = await findRecord(tx, ownerId, 'proposals', id);
  if (alreadySent) return alreadySent;
  if (project.status !== 'draft') throw onlyDrafts();

  checkConsistent(request);
  const itemRows = await tx
    .select({ body: records.body })
    .from(records)
    .where(and(liveIn(projectId), ownedBy(ownerId, 'items')));
  checkCurrent(
    snapshot,
    project,
    itemRows.map(({ body }) => body as Item),
  );
  if (request.number !== (await reservedNumber(tx, projectId))) {
    throw staleProposal('Use the number that was reserved for this project.', 'number');
  }
  await checkImages(tx, ownerId, request);

  const sentAt = isoOf(nowMs);
  const proposal: Proposal = {
    ...request,
    id,
    pdfUrl: `/proposals/${id}/pdf`,
    sentAt,
    updatedAt: sentAt,
    syncedAt: null,
    deletedAt: null,
  };
  // The project keeps its stamp. An edit that another device made before Send and brings in after
  // it is then still the newer write, and becomes a revision instead of being lost.
  const sent = {
    ...withStatus(project, 'proposal_sent', sentAt),
    totalMinor: snapshot.estimate.totalMinor,
    labourRatePerHour: snapshot.project.labourRatePerHour,
    exchangeRate: snapshot.project.exchangeRate,
  };
  const changes = [
    { resource: 'proposals', record: proposal } as const,
    { resource: 'projects', record: sent } as const,
  ];
  await storeRecords(tx, ownerId, changes, firstStamp);
  await tx.insert(proposalPdfs).values({ proposalId: id, ownerId, content: pdf });
  return proposal;
}

async function checkImages(tx: Db, ownerId: string, { snapshot }: ProposalRequest): Promise<void> {
  const ids = new Set(
    [snapshot.maker.logoUrl, ...snapshot.photoUrls].flatMap((url) => mediaIdOf(url) ?? []),
  );
  const own = await ownMediaUrls(tx, ownerId, [...ids]);
  if (own.size < ids.size) throw notFound('image', 'snapshot');
}
