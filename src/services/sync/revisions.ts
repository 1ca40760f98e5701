// Carries edits that reached a project after it was sent into its draft revision.
import { draftRevision, inPlaceOf, revisedId, type ProjectContents } from '@core/projects';
import { PRICED_FIELDS, type Pricing, type Project } from '@core/records';

import type { SyncContext } from './context';
import { enqueue, unpark } from './edits';
import { dropEntry, type Replica } from './replica';
import type { Edit, QueuedWrite } from './types';

/**
 * The writes that copy a project into its next revision. They carry old stamps, so that
 * a second device making the same copy cannot overwrite the first one's edits of it.
 */
export function revisionEdits(contents: ProjectContents, now: string): Edit[] {
  const copy = draftRevision(contents, now);
  const copied = (resource: Edit['resource'], record: object, original?: { updatedAt: string }) =>
    ({ resource, record: { ...record, updatedAt: original?.updatedAt }, keepStamp: true }) as Edit;
  // A sent project's own stamp moves on with its status, and may pass that of an edited revision.
  const { updatedAt, statusHistory } = contents.project;
  const [oldest = updatedAt] = [updatedAt, ...statusHistory.map(({ at }) => at)].sort();
  return [
    copied('projects', copy.project, { updatedAt: oldest }),
    ...copy.items.map((item, index) => copied('items', item, contents.items[index])),
    ...copy.photos.map((photo, index) => copied('portfolio-photos', photo, contents.photos[index])),
  ];
}

type LateEdit = Extract<QueuedWrite, { resource: 'items' | 'projects' }>;

/** A refused deletion of a project is not among them: it stays parked, for a person to decide. */
export function lateEdits(replica: Replica): LateEdit[] {
  return replica.queue.entries().filter((entry): entry is LateEdit => {
    if (entry.refusal?.code !== 'not_draft') return false;
    return entry.resource === 'items' || (entry.resource === 'projects' && !entry.record.deletedAt);
  });
}

/** Call after a pull. Returns whether it left anything to push. */
export async function carryLateEdits(context: SyncContext): Promise<boolean> {
  const { replica } = context;
  const late = lateEdits(replica);
  for (const entry of late) {
    await replica.commit(() => {
      if (!replica.queue.at(entry.position)) return [];
      const projectId = entry.resource === 'items' ? entry.record.projectId : entry.record.id;
      const sent = storedProject(replica, projectId);
      // The project has been deleted since the refusal, so the server's answer is now another.
      if (!sent) return [unpark(entry)];
      return [...enqueue(context, carriedEdits(context, entry, sent)), dropEntry(entry)];
    });
  }
  return late.length > 0;
}

function carriedEdits({ replica, clock }: SyncContext, entry: LateEdit, sent: Project): Edit[] {
  const edits: Edit[] = [];
  if (entry.resource === 'projects') {
    // Its name, notes and status still belong to the project itself.
    const record = { ...entry.record, ...pricingOf(sent) };
    edits.push({ resource: 'projects', record, keepStamp: true });
    if (!entry.repriced) return edits;
  }

  let [older, targetId] = [sent, revisedId(entry.record.id)];
  let design = sent;
  let draft = replica.live('projects', revisedId(older.id));
  while (draft && draft.status !== 'draft') {
    if (draft.status !== 'cancelled') design = draft;
    [older, targetId] = [draft, revisedId(targetId)];
    draft = replica.live('projects', revisedId(older.id));
  }
  if (draft) {
    const theirs = replica.live(entry.resource, targetId);
    if (theirs && theirs.updatedAt >= entry.record.updatedAt) return edits;
  } else {
    const copy = revisionEdits(inPlaceOf(storedContents(replica, design), older), clock.now());
    edits.push(...copy);
    draft = copy[0]?.record as Project;
  }

  const { updatedAt } = entry.record;
  const record =
    entry.resource === 'items'
      ? { ...entry.record, id: targetId, projectId: draft.id }
      : { ...draft, ...pricingOf(entry.record), updatedAt };
  return [...edits, { resource: entry.resource, record, keepStamp: true } as Edit];
}

function storedProject(replica: Replica, id: string): Project | undefined {
  const project = replica.stored('projects', id) as Project | undefined;
  return project && !project.deletedAt && project.status !== 'draft' ? project : undefined;
}

function storedContents(replica: Replica, project: Project): ProjectContents {
  const belongs = ({ projectId }: { projectId: string }) => projectId === project.id;
  return {
    project,
    items: replica.storedLive('items').filter(belongs),
    photos: replica.storedLive('portfolio-photos').filter(belongs),
  };
}

function pricingOf(project: Project): Pricing {
  return Object.fromEntries(PRICED_FIELDS.map((field) => [field, project[field]])) as Pricing;
}
