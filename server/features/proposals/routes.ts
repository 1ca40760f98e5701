// Reserving a proposal's number, sending it, and fetching its PDF.
import { LIMITS, proposalRequestSchema, proposalSchema } from '@core/records';
import { idParamsSchema } from '@core/records/sync';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { bufferOf } from '../../adapters/database/columns';
import type { Feature } from '../../context';
import { invalid, notFound, parseOrRefuse, Refusal } from '../../http/errors';
import { binarySchema, MULTIPART, readUpload } from '../../http/uploads';
import { takeStamps } from '../accounts/clock';
import { requireRecord } from '../records/queries';
import { reservedNumber, reserveNumber } from './numbers';
import { onlyDrafts, sendProposal } from './send';
import { proposalPdfs } from './tables';

const PDF = { fileField: 'pdf', what: 'A PDF', mostBytes: LIMITS.pdfBytes };
const PDF_MIME = 'application/pdf';

function jsonIn(field: unknown): unknown {
  if (field && typeof field === 'object') return field;
  try {
    return JSON.parse(String(field));
  } catch {
    throw invalid('Send the proposal as JSON in a field of that name.', 'proposal');
  }
}

export const proposalRoutes: Feature = (app, { db, now }) => {
  app.post(
    '/projects/:id/proposal-number',
    {
      schema: {
        summary: "Reserve the project's proposal number; a repeat gives the same one",
        params: idParamsSchema,
        response: { 200: proposalRequestSchema.pick({ number: true }) },
      },
    },
    ({ accountId, params: { id } }) =>
      db.transaction(async (tx) => {
        await takeStamps(tx, accountId, now(), 0);
        const project = await requireRecord(tx, accountId, 'projects', id);
        const number = await reservedNumber(tx, id);
        if (number) return { number };
        if (project.status !== 'draft') throw onlyDrafts();
        return { number: await reserveNumber(tx, accountId, id, new Date(now()).getFullYear()) };
      }),
  );

  app.post(
    '/proposals',
    {
      config: { documentedBody: z.object({ proposal: proposalRequestSchema, pdf: binarySchema }) },
      schema: {
        summary: 'Store a proposal and mark its project as sent; a repeat gives the first one',
        consumes: MULTIPART,
        response: { 200: proposalSchema },
      },
    },
    async (request) => {
      const { fields, file } = await readUpload(request, PDF);
      const proposal = parseOrRefuse(proposalRequestSchema, jsonIn(fields.get('proposal')));
      if (file.toString('latin1', 0, 5) !== '%PDF-') {
        throw new Refusal(415, 'unsupported_type', 'The file is not a PDF.', { field: 'pdf' });
      }
      return db.transaction((tx) => sendProposal(tx, request.accountId, proposal, file, now()));
    },
  );

  app.get(
    '/proposals/:id/pdf',
    {
      schema: {
        summary: 'The PDF as it was sent',
        params: idParamsSchema,
        produces: [PDF_MIME],
        response: { 200: binarySchema as z.ZodType },
      },
    },
    async ({ accountId, params }, reply) => {
      const [pdf] = await db
        .select({ content: bufferOf(proposalPdfs.content) })
        .from(proposalPdfs)
        .where(and(eq(proposalPdfs.proposalId, params.id), eq(proposalPdfs.ownerId, accountId)));
      if (!pdf) throw notFound('proposal');
      return reply.type(PDF_MIME).header('content-disposition', 'attachment').send(pdf.content);
    },
  );
};
