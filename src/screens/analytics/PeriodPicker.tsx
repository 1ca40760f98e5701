// Month, quarter or year, with arrows that reach from the first project to today.
import {
  periodAfter,
  periodBefore,
  startedMs,
  type Period,
  type PeriodKind,
} from '@core/analytics';
import type { Project } from '@core/records';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Grow, IconAction, Row, Segments, Stack, Txt, type Choice } from '@/components/kit';
import { SPACE } from '@/theme';

const KINDS: Choice<PeriodKind>[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
];

interface Props {
  period: Period;
  projects: readonly Project[];
  nowMs: number;
  onKind: (kind: PeriodKind) => void;
  onMove: (period: Period) => void;
}

export function PeriodPicker({ period, projects, nowMs, onKind, onMove }: Props) {
  return (
    <Stack gap={SPACE.sm}>
      <Segments bare label="Period" options={KINDS} value={period.kind} onChange={onKind} />
      <Row>
        <IconAction
          icon={ChevronLeft}
          label={`Previous ${period.kind}`}
          disabled={projects.every((project) => startedMs(project) >= period.startMs)}
          onPress={() => onMove(periodBefore(period))}
        />
        <Grow>
          <Txt variant="subheading" align="center" aria-live="polite" testID="analytics-period">
            {period.label}
          </Txt>
        </Grow>
        <IconAction
          icon={ChevronRight}
          label={`Next ${period.kind}`}
          disabled={period.endMs > nowMs}
          onPress={() => onMove(periodAfter(period))}
        />
      </Row>
    </Stack>
  );
}
