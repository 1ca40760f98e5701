// A sent proposal's PDF: kept on this device, so that it can be shared again without a network.
import { downloadBytes } from '@/services/api';
import { PDF_MIME } from '@/services/pdf';
import { shareFile } from '@/services/sharing';
import { proposalFileName } from '@core/documents/proposalContent';
import type { Proposal } from '@core/records';

import { openAccount } from './openAccount';

const keyOf = ({ id }: Proposal) => `proposal-${id}`;

/** `made` is the PDF that this device has just sent. A proposal's PDF is never made twice. */
export async function shareProposal(proposal: Proposal, made?: Uint8Array): Promise<void> {
  const { files } = openAccount();
  const kept = await files.read(keyOf(proposal));
  const bytes = kept ?? made ?? (await downloadBytes(proposal.pdfUrl));
  // On a full device the PDF is still shared, and fetched again next time.
  if (!kept) await files.write(keyOf(proposal), bytes).catch(() => {});
  await shareFile({ name: proposalFileName(proposal.snapshot), mime: PDF_MIME, bytes });
}
