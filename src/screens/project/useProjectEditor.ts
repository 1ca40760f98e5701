// The project being edited and the ways to change it. A new one is stored at its first change.
import { useRef, useState } from 'react';

import { useFollowRevision } from '@/hooks/useFollowRevision';
import { useProjectView } from '@/hooks/useProjectView';
import { newId } from '@/services/ids';
import { createProject, editProject, updateProject } from '@/stores/projects';
import { useRecords } from '@/stores/records';
import { projectDefaults, revisionToEdit } from '@core/projects';
import type { Pricing, Project } from '@core/records';

import { useAppNavigation } from '../routes';

export const UNNAMED = 'New project';

type Details = Partial<Pick<Project, 'name' | 'notes' | 'clientId'>>;

export type ProjectEditor = NonNullable<ReturnType<typeof useProjectEditor>>;

/** Null when the route names a project that is not on this device. */
export function useProjectEditor(routeId: string | undefined) {
  const navigation = useAppNavigation();
  const [freshId] = useState(newId);
  const projectId = routeId ?? freshId;
  const view = useProjectView(projectId);
  const profile = useRecords((records) => records.profile);
  const projects = useRecords((records) => records.projects);
  const follow = useFollowRevision(projectId);
  const creation = useRef<Promise<void> | null>(null);

  const pricing: Pricing | null =
    view?.project ?? (profile && !routeId ? { ...projectDefaults(profile), extras: [] } : null);
  if (!pricing) return null;

  async function create(details: Details) {
    try {
      await createProject(projectId, { name: UNNAMED, ...details });
    } catch (error) {
      creation.current = null;
      throw error;
    }
    if (navigation.isFocused()) navigation.setParams({ projectId });
  }

  /** Stores the project if it is new, and then the details, which never make a revision. */
  async function keep(details?: Details) {
    if (!routeId && !creation.current) return (creation.current = create(details ?? {}));
    await creation.current;
    if (details) await updateProject(projectId, details);
  }

  async function reprice(fields: Partial<Pricing>) {
    await keep();
    follow(await editProject(projectId, () => ({ project: fields })));
  }

  const newest = view ? revisionToEdit(view.project, projects) : undefined;
  const isDraft = !view || view.project.status === 'draft';
  /** Where edits go when this revision has been superseded. */
  const newer = !isDraft && newest?.id !== projectId ? newest : undefined;
  return { projectId, view, pricing, isDraft, newer, keep, reprice, follow };
}
