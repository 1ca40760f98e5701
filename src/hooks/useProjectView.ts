// Everything a project's screens show: live for a draft, from the proposal once it is sent.
import { useMemo } from 'react';

import { serverNow, useRecords } from '@/stores/records';
import { totalProject } from '@core/costing';
import { cutListOf, type CutList, type Layouts } from '@core/cutting';
import { revisionsOf } from '@core/projects';
import { catalogOf } from '@core/records';
import type { Catalog, Client, Item, Project, ProjectEstimate, Proposal } from '@core/records';

import { useCosted } from './useCosted';
import { useLayouts } from './useLayouts';

export interface ProjectView {
  project: Project;
  items: readonly Item[];
  client: Client | null;
  catalog: Catalog;
  estimate: ProjectEstimate;
  proposal: Proposal | null;
  cutList: CutList;
  layouts: Layouts | null;
  layoutProgress: number;
  /** Oldest first, this one among them. */
  revisions: Project[];
}

/** Null while there is no such project, or a sent one's proposal has not reached the device. */
export function useProjectView(projectId: string | undefined): ProjectView | null {
  const projects = useRecords((records) => records.projects);
  const stored = projects.get(projectId ?? '');
  const proposal = useRecords((records) => records.proposalByProject.get(projectId ?? '')) ?? null;
  const client = useRecords((records) => records.clients.get(stored?.clientId ?? '')) ?? null;
  const live = useCosted(proposal ? undefined : stored);

  const basis = useMemo(() => {
    if (!proposal) return live;
    const { project, items, materials, estimate } = proposal.snapshot;
    return { project, items, catalog: catalogOf(materials), estimates: estimate.items };
  }, [live, proposal]);
  const cutList = useMemo(
    () => basis && cutListOf(basis.items, basis.estimates, basis.catalog, basis.project),
    [basis],
  );
  const { layouts, sheetsToBuy, progress } = useLayouts(cutList);

  const estimate = useMemo(() => {
    if (!live) return proposal?.snapshot.estimate;
    const nowMs = Date.parse(serverNow());
    return totalProject(live.project, live.costed, live.catalog, { sheetsToBuy, nowMs });
  }, [live, proposal, sheetsToBuy]);
  const revisions = useMemo(() => stored && revisionsOf(stored, projects), [stored, projects]);

  return useMemo(() => {
    if (!stored || !basis || !cutList || !estimate || !revisions) return null;
    const { items, catalog } = basis;
    const project = live?.project ?? stored;
    const layout = { cutList, layouts, layoutProgress: progress };
    return { project, items, client, catalog, estimate, proposal, revisions, ...layout };
  }, [stored, live, basis, cutList, estimate, revisions, client, proposal, layouts, progress]);
}
