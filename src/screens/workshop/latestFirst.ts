// Orders projects by their last change, which may be to an item or the status.
import type { Item, Project } from '@core/records';

export interface DatedProject {
  project: Project;
  changedAt: string;
}

export function latestFirst(
  projects: Iterable<Project>,
  itemsByProject: ReadonlyMap<string, readonly Item[]>,
): DatedProject[] {
  const dated = Array.from(projects, (project) => {
    let changedAt = project.updatedAt;
    for (const { at } of project.statusHistory) if (at > changedAt) changedAt = at;
    for (const { updatedAt } of itemsByProject.get(project.id) ?? []) {
      if (updatedAt > changedAt) changedAt = updatedAt;
    }
    return { project, changedAt };
  });
  return dated.sort((a, b) => {
    if (a.changedAt !== b.changedAt) return a.changedAt < b.changedAt ? 1 : -1;
    return b.project.revision - a.project.revision || (a.project.id < b.project.id ? -1 : 1);
  });
}
