// Send: prices a draft afresh, makes its PDF, stores both on the server and opens the share sheet.
import { api, ApiError, uploadBytes } from '@/services/api';
import { feelSuccess } from '@/services/haptics';
import { loadTemplates, makePdf, PDF_MIME } from '@/services/pdf';
import { dayOf } from '@/utils/dates';
import { estimateProject } from '@core/costing';
import { cutListOf } from '@core/cutting';
import { snapshotOf, withCurrentRates, withStatus } from '@core/projects';
import { LIMITS, snapshotSchema, type Proposal, type Snapshot } from '@core/records';

import { refreshCatalog, useCatalog } from './catalog';
import { imageDataUri } from './images';
import { sheetsToBuyFor } from './layouts';
import { ask } from './prompts';
import { shareProposal } from './proposalFiles';
import { acceptFromServer, serverNow, syncNow, useRecords } from './records';
import { obstacleTo, questionBefore } from './sendChecks';
import { setSendInDoubt, whileInDoubt } from './sendOutcome';
import { useUnsent } from './unsent';

export type SendStep = 'checking' | 'laying_out' | 'printing' | 'storing';

/** The maker's date, by the server's clock. */
export const today = () => dayOf(new Date(serverNow()));

/** The draft as it stands now, without its number. */
async function pricedDraft(projectId: string, onStep: (step: SendStep) => void) {
  const { projects, profile, clients, itemsByProject, photosByProject } = useRecords.getState();
  const stored = projects.get(projectId);
  if (!profile || stored?.status !== 'draft') throw new Error('This project is no longer a draft.');
  if (useUnsent.getState().marks.get(projectId) === 'attention') {
    throw new Error('A change to this project needs attention. Settle it from the Workshop first.');
  }
  const { catalog } = useCatalog.getState();
  const project = withCurrentRates(stored, profile);
  const items = itemsByProject.get(projectId) ?? [];
  let estimate = estimateProject(project, items, catalog);
  if (estimate.provisional) {
    onStep('laying_out');
    const sheetsToBuy = await sheetsToBuyFor(cutListOf(items, estimate.items, catalog, project));
    estimate = estimateProject(project, items, catalog, { sheetsToBuy });
  }
  const client = clients.get(project.clientId ?? '') ?? null;
  const photos = photosByProject.get(projectId) ?? [];
  return snapshotOf({ project, items, photos, profile, client, catalog, estimate }, '', today());
}

async function print(snapshot: Snapshot): Promise<Uint8Array> {
  const { logoUrl } = snapshot.maker;
  const [{ proposalHtml }, logo, photos] = await Promise.all([
    loadTemplates(),
    logoUrl && imageDataUri(logoUrl),
    Promise.all(snapshot.photoUrls.map(imageDataUri)),
  ]);
  const pdf = await makePdf(proposalHtml(snapshot, { logo, photos }));
  if (pdf.length > LIMITS.pdfBytes) {
    throw new Error(`A PDF can be at most ${LIMITS.pdfBytes / 2 ** 20} MB. Leave out some photos.`);
  }
  return pdf;
}

async function store(snapshot: Snapshot, pdf: Uint8Array): Promise<Proposal> {
  const { project, number, validUntil } = snapshot;
  const request = { projectId: project.id, number, validUntil, snapshot };
  const file = { field: 'pdf', name: 'proposal.pdf', mime: PDF_MIME, bytes: pdf };
  const proposal = await uploadBytes<Proposal>(
    '/proposals',
    { proposal: JSON.stringify(request) },
    file,
  );
  await acceptFromServer('proposals', proposal);
  // The project as the server now has it, without waiting on a call that could be lost too.
  const sent = withStatus(proposal.snapshot.project, 'proposal_sent', proposal.sentAt);
  const { totalMinor } = proposal.snapshot.estimate;
  await acceptFromServer('projects', { ...sent, totalMinor, syncedAt: proposal.syncedAt });
  return proposal;
}

/** Parsing puts the keys in one order. */
const canonical = (snapshot: Snapshot) => JSON.stringify(snapshotSchema.parse(snapshot));

/** `shownMinor` is the amount on the button. Does nothing if the maker answers "Not yet". */
export async function sendProposal(
  projectId: string,
  shownMinor: number,
  onStep: (step: SendStep) => void,
): Promise<void> {
  onStep('checking');
  await Promise.all([syncNow(), refreshCatalog()]);
  await setSendInDoubt(projectId, false);
  const earlier = useRecords.getState().proposalByProject.get(projectId);
  if (earlier) return shareProposal(earlier);

  const draft = await pricedDraft(projectId, onStep);
  const obstacle = obstacleTo(draft);
  if (obstacle) throw new Error(obstacle);
  const question = questionBefore(draft, shownMinor);
  if (question && !(await ask(question))) return;

  onStep('printing');
  const { data } = await api.post<{ number: string }>(`/projects/${projectId}/proposal-number`);
  const snapshot = { ...draft, number: data.number };
  const pdf = await print(snapshot);

  onStep('storing');
  const proposal = await whileInDoubt(projectId, () => store(snapshot, pdf)).catch(
    async (error) => {
      // A refusal is an answer: nothing was stored. Syncing shows what changed elsewhere.
      if (error instanceof ApiError && error.status < 500) {
        await setSendInDoubt(projectId, false);
        await syncNow().catch(() => {});
      }
      throw error;
    },
  );
  feelSuccess();
  syncNow().catch(() => {});
  // If another device was first, its proposal stands, and so does its PDF.
  const ours = canonical(proposal.snapshot) === canonical(snapshot);
  await shareProposal(proposal, ours ? pdf : undefined);
}
