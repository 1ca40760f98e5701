// The steps of a supply order or a project order, as a timeline shows them.
import { ORDER_PATH, orderStatusLabel } from '@core/orders';
import { STATUS_LABELS } from '@core/projects';
import type { Project, ProjectStatus, SupplyOrder } from '@core/records';

import type { TimelineStep } from '@/components/kit';
import { formatMoment } from '@/utils/dates';

type History<Status> = { status: Status; statusHistory: readonly { status: Status; at: string }[] };

/** A status off the path, such as cancelled, ends the line where it happened. */
function stepsAlong<Status>(
  path: readonly Status[],
  { status, statusHistory }: History<Status>,
  labelOf: (step: Status) => string,
): TimelineStep[] {
  const timeOf = (step: Status) => statusHistory.find((entry) => entry.status === step)?.at;
  const stopped = !path.includes(status);
  const steps = stopped ? [...path.filter(timeOf), status] : path;
  const position = steps.indexOf(status);
  const here = stopped ? 'stopped' : position === path.length - 1 ? 'done' : 'current';
  return steps.map((step, index) => {
    const at = timeOf(step);
    const state = index < position ? 'done' : index > position ? 'ahead' : here;
    return { label: labelOf(step), detail: at && formatMoment(at), state };
  });
}

export const supplySteps = (order: SupplyOrder) =>
  stepsAlong(ORDER_PATH, order, (step) =>
    step === 'pending_payment' && step !== order.status
      ? 'Placed'
      : orderStatusLabel(step, order.fulfilment),
  );

const PROJECT_PATH: ProjectStatus[] = ['proposal_sent', 'accepted', 'in_production', 'done'];

export const projectSteps = (project: Project) =>
  stepsAlong(PROJECT_PATH, project, (step) => STATUS_LABELS[step]);

export const projectLifeSteps = (project: Project) =>
  stepsAlong<ProjectStatus>(['draft', ...PROJECT_PATH], project, (step) => STATUS_LABELS[step]);
