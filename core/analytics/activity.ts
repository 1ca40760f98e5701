// The projects that were open in a period: how they stand, and the boards they use most.
import { isWon } from '../projects';
import { PROJECT_STATUSES, type Project, type Proposal } from '../records';
import type { Span } from './periods';

const TOP_MATERIALS = 5;

export interface MaterialUse {
  materialId: string;
  name: string;
  areaMm2: number;
  projectCount: number;
}

export const startedMs = ({ statusHistory, updatedAt }: Project) =>
  Math.min(Date.parse(updatedAt), ...statusHistory.map(({ at }) => Date.parse(at)));

function closedMs({ status, statusHistory, doneAt, updatedAt }: Project) {
  if (status !== 'done' && status !== 'cancelled') return Infinity;
  return Date.parse(doneAt ?? statusHistory.at(-1)?.at ?? updatedAt);
}

/** Started before the period's end, and neither done nor cancelled before its start. */
export const openDuring = (projects: readonly Project[], { startMs, endMs }: Span) =>
  projects.filter((project) => startedMs(project) < endMs && closedMs(project) >= startMs);

export const countByStatus = (projects: readonly Project[]) =>
  PROJECT_STATUSES.map((status) => ({
    status,
    count: projects.filter((project) => project.status === status).length,
  }));

/** Areas come from the sent proposals, where they are already multiplied by each item's quantity. */
export function topMaterials(
  projects: readonly Project[],
  proposalByProject: ReadonlyMap<string, Pick<Proposal, 'snapshot'>>,
): MaterialUse[] {
  const uses = new Map<string, MaterialUse>();
  for (const { id, status } of projects) {
    const snapshot = isWon(status) ? proposalByProject.get(id)?.snapshot : undefined;
    if (!snapshot) continue;
    for (const { materialId, areaMm2 } of snapshot.estimate.sheets) {
      const name = snapshot.materials.find((material) => material.id === materialId)?.name;
      const use = uses.get(materialId);
      uses.set(materialId, {
        materialId,
        name: name ?? materialId,
        areaMm2: (use?.areaMm2 ?? 0) + areaMm2,
        projectCount: (use?.projectCount ?? 0) + 1,
      });
    }
  }
  return [...uses.values()]
    .filter(({ areaMm2 }) => areaMm2 > 0)
    .sort((a, b) => b.areaMm2 - a.areaMm2 || a.materialId.localeCompare(b.materialId))
    .slice(0, TOP_MATERIALS);
}
