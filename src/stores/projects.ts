// Changes to a project. One that touches the price of a sent project goes into a draft revision.
import { newId } from '@/services/ids';
import { settleItem } from '@core/costing';
import {
  idAfter,
  inPlaceOf,
  newProject,
  revisionsOf,
  revisionToEdit,
  withCurrentRates,
  withStatus,
} from '@core/projects';
import { itemTitle, LIMITS } from '@core/records';
import type { Catalog, Item, Pricing, Project, ProjectStatus } from '@core/records';

import { useCatalog } from './catalog';
import { saveProfile } from './profile';
import { ask } from './prompts';
import { removeRecord, revisionEdits, saveRecords, serverNow, useRecords } from './records';
import type { Edit } from './records';
import { learnSendOutcome } from './sendOutcome';
import { usualChoices } from './usualChoices';

export interface Draft {
  project: Project;
  items: readonly Item[];
  catalog: Catalog;
  /** The id in this draft of an item in the project that was being looked at. */
  idOf: (id: string) => string;
}

type Change = { project?: Partial<Project>; items?: readonly Item[] };

function stored(projectId: string): Project {
  const project = useRecords.getState().projects.get(projectId);
  if (!project) throw new Error('This project was deleted on another device.');
  return project;
}

const write = (record: Project): Edit => ({ resource: 'projects', record });

/** What `id`, of the project `fromId` or of one of its items, is in the later revision `toId`. */
export function idInRevision(id: string, fromId: string, toId: string): string {
  const steps = stored(toId).revision - stored(fromId).revision;
  return idAfter(id, steps);
}

function draftFor(projectId: string): { draft: Draft; copies: readonly Edit[] } {
  const { projects, profile, itemsByProject, photosByProject } = useRecords.getState();
  const seen = stored(projectId);
  let project = revisionToEdit(seen, projects);
  let items = itemsByProject.get(project.id) ?? [];
  let copies: readonly Edit[] = [];
  if (project.status !== 'draft') {
    const photos = photosByProject.get(project.id) ?? [];
    // Cancelled revisions in between keep their numbers, but give the draft nothing of their design.
    const newest = revisionsOf(project, projects).at(-1) ?? project;
    copies = revisionEdits(inPlaceOf({ project, items, photos }, newest), serverNow());
    project = copies.find((edit) => edit.resource === 'projects')?.record as Project;
    items = copies.flatMap((edit) => (edit.resource === 'items' ? [edit.record as Item] : []));
  }
  const idOf = (id: string) => idAfter(id, project.revision - seen.revision);
  const { catalog } = useCatalog.getState();
  return { draft: { project: withCurrentRates(project, profile), items, catalog, idOf }, copies };
}

export function createProject(id: string, fields: Partial<Project> & Pick<Project, 'name'>) {
  return saveRecords(() => {
    const { profile, projects } = useRecords.getState();
    if (!profile) throw new Error('Set up your profile first.');
    const project = projects.get(id) ?? newProject(id, fields.name, profile, serverNow());
    return [write({ ...project, ...fields })];
  });
}

/** Resolves to the id of the draft that took the edit. */
export async function editProject(projectId: string, change: (draft: Draft) => Change) {
  await learnSendOutcome(projectId);
  let draftId = projectId;
  await saveRecords(() => {
    const { draft, copies } = draftFor(projectId);
    const { project, items = [] } = change(draft);
    draftId = draft.project.id;
    return [
      ...copies,
      ...(project ? [write({ ...draft.project, ...project })] : []),
      ...items.map((record): Edit => ({ resource: 'items', record })),
    ];
  });
  return draftId;
}

/** For the fields that set no price, which a project of any status takes. */
export async function updateProject(id: string, fields: Partial<Omit<Project, keyof Pricing>>) {
  await learnSendOutcome(id);
  await saveRecords(() => [write({ ...stored(id), ...fields })]);
}

/** Accepting one revision cancels the others, once the maker agrees. */
export async function moveProject(id: string, status: ProjectStatus): Promise<void> {
  await learnSendOutcome(id);
  const others = revisionsOf(stored(id), useRecords.getState().projects).filter(
    (other) =>
      status === 'accepted' && other.id !== id && !['done', 'cancelled'].includes(other.status),
  );
  const agreed =
    others.length === 0 ||
    (await ask({
      title: `Accept revision ${stored(id).revision}?`,
      message: `This cancels revision ${others.map((other) => other.revision).join(' and ')}.`,
      confirm: 'Accept',
    }));
  if (!agreed) return;
  await saveRecords(() => [
    write(withStatus(stored(id), status, serverNow())),
    ...others.map((other) => write(withStatus(stored(other.id), 'cancelled', serverNow()))),
  ]);
}

export async function deleteProject(id: string): Promise<void> {
  await learnSendOutcome(id);
  await removeRecord('projects', id);
}

/** Drafts in the profile's currency follow its rate, so that is where it goes. */
export async function setLabourRate(project: Project, labourRatePerHour: number): Promise<void> {
  const { profile } = useRecords.getState();
  if (profile?.currency === project.currency) {
    await saveProfile({ labourRatePerHour });
  } else {
    await editProject(project.id, () => ({ project: { labourRatePerHour } }));
  }
}

function itemIn({ items, idOf }: Draft, itemId: string): Item {
  const id = idOf(itemId);
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error('This item is no longer in the project.');
  return item;
}

const settled = (item: Item, { project, catalog }: Draft) =>
  settleItem(item, project, catalog, usualChoices().hardware);

function appended(item: Item, draft: Draft): Item {
  if (draft.items.length >= LIMITS.itemsPerProject) {
    throw new Error(`A project holds at most ${LIMITS.itemsPerProject} items.`);
  }
  const sortOrder = (draft.items.at(-1)?.sortOrder ?? -1) + 1;
  return settled({ ...item, projectId: draft.project.id, sortOrder, syncedAt: null }, draft);
}

export const addItem = (projectId: string, item: Item) =>
  editProject(projectId, (draft) => ({ items: [appended(item, draft)] }));

/** Resolves to where the item now is. */
export async function editItem(projectId: string, itemId: string, change: (item: Item) => Item) {
  let savedId = itemId;
  const draftId = await editProject(projectId, (draft) => {
    const item = itemIn(draft, itemId);
    const { id, projectId: parentId, sortOrder } = item;
    savedId = id;
    return { items: [settled({ ...change(item), id, projectId: parentId, sortOrder }, draft)] };
  });
  return { projectId: draftId, itemId: savedId };
}

export const duplicateItem = (projectId: string, itemId: string) =>
  editProject(projectId, (draft) => {
    const item = itemIn(draft, itemId);
    const name = item.name && `${itemTitle(item)} copy`.slice(0, LIMITS.nameLength);
    return { items: [appended({ ...item, id: newId(), name }, draft)] };
  });

export const deleteItem = (projectId: string, itemId: string) =>
  editProject(projectId, (draft) => ({
    items: [{ ...itemIn(draft, itemId), deletedAt: serverNow() }],
  }));
