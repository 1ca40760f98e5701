// Revisions. Their ids derive from the original's, so two devices make the same one.
import { derivedId, type Item, type PortfolioPhoto, type Project } from '../records';

export const proposalIdOf = (projectId: string) => derivedId(projectId, 'proposal');

/** The id that a project, item or photo has in the next revision. */
export const revisedId = (id: string) => derivedId(id, 'revision');

/** The id that it has that many revisions later. */
export const idAfter = (id: string, steps: number): string =>
  steps > 0 ? idAfter(revisedId(id), steps - 1) : id;

export interface ProjectContents {
  project: Project;
  items: readonly Item[];
  photos: readonly PortfolioPhoto[];
}

/** A draft copy to carry an edit of a project that is no longer a draft. */
export function draftRevision({ project, items, photos }: ProjectContents, now: string) {
  const projectId = revisedId(project.id);
  const fresh = { updatedAt: now, syncedAt: null, deletedAt: null };
  const copy = <T extends Item | PortfolioPhoto>(record: T): T => ({
    ...record,
    ...fresh,
    id: revisedId(record.id),
    projectId,
  });
  const draft: Project = {
    ...project,
    ...fresh,
    id: projectId,
    status: 'draft',
    statusHistory: [{ status: 'draft', at: now }],
    totalMinor: 0,
    acceptedAt: null,
    doneAt: null,
    published: false,
    validUntil: null,
    revision: project.revision + 1,
    revisionOf: project.id,
  };
  return { project: draft, items: items.map(copy), photos: photos.map(copy) };
}

/** Every revision of the project's job, oldest first. */
export function revisionsOf(project: Project, projects: ReadonlyMap<string, Project>): Project[] {
  const chain = [project];
  for (let older = projects.get(project.revisionOf ?? ''); older && !chain.includes(older);) {
    chain.unshift(older);
    older = projects.get(older.revisionOf ?? '');
  }
  for (let newer = projects.get(revisedId(project.id)); newer;) {
    chain.push(newer);
    newer = projects.get(revisedId(newer.id));
  }
  return chain;
}

/** The revision that an edit builds on: the newest that was not cancelled, else the project itself. */
export function revisionToEdit(project: Project, projects: ReadonlyMap<string, Project>): Project {
  if (project.status === 'draft') return project;
  const later = revisionsOf(project, projects).filter(
    ({ revision, status }) => revision > project.revision && status !== 'cancelled',
  );
  return later.at(-1) ?? project;
}

/** The contents under the ids of a later revision, so that a copy of them follows that one. */
export function inPlaceOf(contents: ProjectContents, { id, revision }: Project): ProjectContents {
  const steps = revision - contents.project.revision;
  const moved = <T extends Item | PortfolioPhoto>(record: T): T => ({
    ...record,
    id: idAfter(record.id, steps),
    projectId: id,
  });
  return {
    project: { ...contents.project, id, revision },
    items: contents.items.map(moved),
    photos: contents.photos.map(moved),
  };
}
