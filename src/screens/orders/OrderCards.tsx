// The cards of the Orders list, each with its timeline as a row of dots.
import { formatMoney } from '@core/money';
import { orderNumberOf, orderTotalMinor } from '@core/orders';
import type { Project, SupplyOrder } from '@core/records';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grow, Panel, Row, Tag, Txt, type TimelineStep } from '@/components/kit';
import { ProjectStatusBadge } from '@/components/project/ProjectStatusBadge';
import { useCatalog } from '@/stores/catalog';
import { useRecords } from '@/stores/records';
import { RADIUS, SPACE, useColors } from '@/theme';
import { formatDay } from '@/utils/dates';

import { useAppNavigation } from '../routes';
import { projectSteps, supplySteps } from './timelines';

export function SupplyOrderCard({ order }: { order: SupplyOrder }) {
  const firstId = order.lines[0]?.materialId ?? '';
  const first = useCatalog(({ catalog }) => catalog.get(firstId)?.name ?? firstId);
  const others = order.lines.length - 1;
  const steps = supplySteps(order);
  const reached = steps.findLast(({ state }) => state !== 'ahead');
  return (
    <OrderCard
      id={order.id}
      title={`Order ${orderNumberOf(order.id)}`}
      kind={`Materials · ${formatDay(order.createdAt)}`}
      badge={reached ? <Tag label={reached.label} tone={TONES[reached.state]} /> : null}
      steps={steps}
      summary={others > 0 ? `${first} + ${others} more` : first}
      total={formatMoney(orderTotalMinor(order), order.currency)}
    />
  );
}

export function ProjectOrderCard({ project, sentAt }: { project: Project; sentAt: string }) {
  const client = useRecords(({ clients }) => clients.get(project.clientId ?? ''));
  const kind = project.revision > 1 ? `Revision ${project.revision}` : 'Project';
  return (
    <OrderCard
      id={project.id}
      title={project.name}
      kind={`${kind} · ${formatDay(sentAt)}`}
      badge={<ProjectStatusBadge status={project.status} />}
      steps={projectSteps(project)}
      summary={client?.name ?? 'No client'}
      total={formatMoney(project.totalMinor, project.currency) + (project.vatPct ? ' + VAT' : '')}
    />
  );
}

const TONES = { done: 'green', current: 'blue', stopped: 'danger', ahead: 'muted' } as const;

interface Props {
  id: string;
  title: string;
  kind: string;
  badge: ReactNode;
  steps: TimelineStep[];
  summary: string;
  total: string;
}

function OrderCard({ id, title, kind, badge, steps, summary, total }: Props) {
  const navigation = useAppNavigation();
  return (
    <Panel onPress={() => navigation.navigate('Order', { orderId: id })} testID="order-card">
      <Row align="flex-start">
        <Grow>
          <Txt variant="strong" numberOfLines={2}>
            {title}
          </Txt>
          <Txt variant="small" tone="secondary">
            {kind}
          </Txt>
        </Grow>
        {badge}
      </Row>
      <StepDots steps={steps} />
      <Row>
        <Grow>
          <Txt variant="small" tone="secondary" numberOfLines={1}>
            {summary}
          </Txt>
        </Grow>
        <Txt variant="amount">{total}</Txt>
      </Row>
    </Panel>
  );
}

function StepDots({ steps }: { steps: TimelineStep[] }) {
  const colors = useColors();
  return (
    <Row aria-hidden gap={SPACE.xs} style={styles.dots}>
      {steps.map(({ label, state }, index) => {
        const ink = state === 'ahead' ? null : colors[TONES[state]];
        return (
          <Fragment key={label}>
            {index > 0 ? (
              <View style={[styles.line, { backgroundColor: ink ?? colors.hairline }]} />
            ) : null}
            <View
              style={[
                styles.dot,
                { borderColor: ink ?? colors.border, backgroundColor: ink ?? undefined },
              ]}
            />
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { paddingVertical: SPACE.xs },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round, borderWidth: 1.5 },
  line: { flex: 1, height: 2 },
});
