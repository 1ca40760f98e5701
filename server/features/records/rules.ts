// What each kind of record may become. The last write wins, except where a rule here says more.
import { isDeepStrictEqual } from 'node:util';
import { settleStatus } from '@core/projects';
import { LIMITS, PRICED_FIELDS } from '@core/records';
import type { Item, PortfolioPhoto, Project, RecordOf, WritableResource } from '@core/records';
import { invalid, notFound, Refusal } from '../../http/errors';
import { isoOf } from '../../time';
import type { WorkingSet } from './workingSet';

/** Given a write that is newer than what is stored, returns the record to store, or refuses. */
export type Rule<T> = (set: WorkingSet, incoming: T, stored: T | null, nowMs: number) => T;

export const notDraft = (message: string, field?: string) =>
  new Refusal(409, 'not_draft', message, { field });

export const RULES: { [R in WritableResource]: Rule<RecordOf<R>> } = {
  profiles(set, profile, stored, nowMs) {
    if (profile.deletedAt) {
      throw invalid('To delete the profile, use POST /deletion-requests.', 'deletedAt');
    }
    if (profile.logoUrl && !set.hasMedia(profile.logoUrl)) throw notFound('logo', 'logoUrl');
    return { ...profile, authUserId: set.ownerId, createdAt: stored?.createdAt ?? isoOf(nowMs) };
  },

  clients: (set, client) => ({ ...client, ownerId: set.ownerId }),

  projects(set, incoming, stored) {
    const project = { ...incoming, ...statusFields(stored, incoming), ownerId: set.ownerId };
    if (project.deletedAt) return deleteProject(set, project);

    if (project.clientId && !set.get('clients', project.clientId)) {
      throw notFound('client', 'clientId');
    }
    if (project.revisionOf && !set.get('projects', project.revisionOf)) {
      throw notFound('project', 'revisionOf');
    }
    if (!stored || stored.deletedAt || stored.status === 'draft') return project;

    const repriced = PRICED_FIELDS.find((key) => !isDeepStrictEqual(stored[key], project[key]));
    if (repriced) throw notDraft('Prices change only in a draft. Make a revision.', repriced);
    return { ...project, totalMinor: stored.totalMinor };
  },

  items(set, incoming, stored) {
    const { project, child: item } = underProject(set, incoming, stored);
    const adds = !item.deletedAt && stored?.deletedAt !== null;
    const staysGone = item.deletedAt && stored?.deletedAt !== null;
    if (project.status !== 'draft' && !staysGone) {
      throw notDraft('Items change only in a draft. Make a revision.');
    }
    if (adds && set.itemCount(project.id) >= LIMITS.itemsPerProject) {
      const message = `A project holds at most ${LIMITS.itemsPerProject} items.`;
      throw new Refusal(422, 'limit_reached', message);
    }
    return item;
  },

  'portfolio-photos'(set, incoming, stored) {
    const { child: photo } = underProject(set, incoming, stored);
    if (!photo.deletedAt && !set.hasMedia(photo.url)) throw notFound('image', 'url');
    return photo;
  },
};

/** A status moves forward whatever the stamp, so even a write that has lost can move it. */
export function movedByOlderWrite(stored: Project, incoming: Project): Project | null {
  if (stored.deletedAt || incoming.deletedAt) return null;
  const fields = statusFields(stored, incoming);
  return fields.status === stored.status ? null : { ...stored, ...fields };
}

function statusFields(stored: Project | null, incoming: Project) {
  // A deleted project that is written again starts anew: a revision's id can be made twice.
  const fields = settleStatus(stored?.deletedAt ? null : stored, incoming);
  if ('conflict' in fields) {
    throw new Refusal(409, 'status_conflict', fields.conflict, { field: 'status' });
  }
  return fields;
}

function deleteProject(set: WorkingSet, project: Project): Project {
  if (project.statusHistory.some(({ status }) => status === 'proposal_sent')) {
    throw notDraft('A project that has been sent cannot be deleted. Cancel it instead.');
  }
  // The children keep their own stamps, so a device that has not heard of this can write them again.
  for (const { resource, record } of set.liveChildren(project.id)) {
    set.put(resource, { ...record, deletedAt: project.deletedAt });
  }
  return project;
}

function underProject<T extends Item | PortfolioPhoto>(
  set: WorkingSet,
  child: T,
  stored: T | null,
) {
  const project = set.get('projects', child.projectId);
  if (!project) throw notFound('project', 'projectId');
  if (stored && stored.projectId !== child.projectId) {
    throw invalid('A record cannot move to another project.', 'projectId');
  }
  if (!project.deletedAt || child.deletedAt) return { project, child };
  // An edit made before the project was deleted goes with it. A later one is for a person to see.
  if (child.updatedAt > project.updatedAt) {
    throw new Refusal(409, 'project_deleted', 'Its project has been deleted.', {
      field: 'projectId',
    });
  }
  return { project, child: { ...child, deletedAt: project.deletedAt } };
}
