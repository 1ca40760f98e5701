// A project's status in its colour.
import { Tag } from '@/components/kit';
import type { Tone } from '@/theme';
import { STATUS_LABELS } from '@core/projects';
import type { ProjectStatus } from '@core/records';

export const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: 'secondary',
  proposal_sent: 'blue',
  accepted: 'amber',
  in_production: 'coral',
  done: 'green',
  cancelled: 'muted',
};

export function ProjectStatusBadge({ status }: { status: ProjectStatus }) {
  return <Tag label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
