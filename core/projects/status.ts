// A project's status, which only ever moves forward.
import type { Project, ProjectStatus } from '../records';

export const STATUS_LABELS: Record<ProjectStatus, string> = {
  draft: 'Draft',
  proposal_sent: 'Proposal sent',
  accepted: 'Accepted',
  in_production: 'In production',
  done: 'Done',
  cancelled: 'Cancelled',
};

const MANUAL_MOVES: Record<ProjectStatus, readonly ProjectStatus[]> = {
  draft: ['cancelled'],
  proposal_sent: ['accepted', 'cancelled'],
  accepted: ['in_production', 'cancelled'],
  in_production: ['done', 'cancelled'],
  done: [],
  cancelled: [],
};

const STAGE: Record<ProjectStatus, number> = {
  draft: 0,
  proposal_sent: 1,
  accepted: 2,
  in_production: 3,
  done: 4,
  cancelled: 4,
};

/** The moves a person can make. Only Send leads from draft to proposal_sent. */
export const nextStatuses = (status: ProjectStatus) => MANUAL_MOVES[status];

/** Accepted or later, and not cancelled. */
export const isWon = (status: ProjectStatus) =>
  STAGE[status] >= STAGE.accepted && status !== 'cancelled';

export const sentAtOf = ({ statusHistory }: Project) =>
  statusHistory.find(({ status }) => status === 'proposal_sent')?.at;

/** From Send on, a project's figures are its proposal's. */
export const wasSent = (project: Project) => sentAtOf(project) !== undefined;

type StatusFields = Pick<Project, 'status' | 'statusHistory' | 'acceptedAt' | 'doneAt'>;

export function withStatus<T extends StatusFields>(
  project: T,
  status: ProjectStatus,
  at: string,
): T {
  return {
    ...project,
    status,
    statusHistory: [...project.statusHistory, { status, at }],
    acceptedAt: project.acceptedAt ?? (isWon(status) ? at : null),
    doneAt: status === 'done' ? at : project.doneAt,
  };
}

/**
 * The status fields after a write meets the stored project, whichever has the later stamp. A write
 * may be several moves ahead, since a device can make them all offline. One that is behind changes
 * nothing. `stored` is null for a new project.
 */
export function settleStatus(
  stored: StatusFields | null,
  incoming: StatusFields & Pick<Project, 'updatedAt'>,
): StatusFields | { conflict: string } {
  const timeOf = (status: ProjectStatus) =>
    incoming.statusHistory.find((step) => step.status === status)?.at ?? incoming.updatedAt;
  const { status, statusHistory, acceptedAt, doneAt } = stored ?? {
    status: 'draft',
    statusHistory: [{ status: 'draft', at: timeOf('draft') }],
    acceptedAt: null,
    doneAt: null,
  };
  const before: StatusFields = { status, statusHistory, acceptedAt, doneAt };
  const target = incoming.status;

  if (target === status || STAGE[target] < STAGE[status]) return before;
  if (STAGE[target] === STAGE[status]) {
    return { conflict: `This project is already ${STATUS_LABELS[status].toLowerCase()}.` };
  }
  if (status === 'draft' && target !== 'cancelled') {
    return { conflict: 'A draft moves on only when its proposal is sent.' };
  }
  const passed = (['accepted', 'in_production'] as const).filter(
    (step) =>
      status !== 'draft' &&
      STAGE[step] > STAGE[status] &&
      STAGE[step] < STAGE[target] &&
      incoming.statusHistory.some((entry) => entry.status === step),
  );
  const given: Partial<Record<ProjectStatus, string | null>> = {
    accepted: incoming.acceptedAt,
    done: incoming.doneAt,
  };
  return [...passed, target].reduce(
    (fields, step) => withStatus(fields, step, given[step] ?? timeOf(step)),
    before,
  );
}
