// One entry of the Orders list with its timeline. Straight after paying, it is the confirmation.
import { formatMoney } from '@core/money';
import { isBought, orderNumberOf, orderTotalMinor } from '@core/orders';
import type { Project, SupplyOrder } from '@core/records';
import Package from 'lucide-react-native/icons/package';

import {
  Action,
  Blank,
  LinkRow,
  Notice,
  Page,
  Panel,
  Pulse,
  Section,
  Timeline,
  Txt,
  ValueRow,
} from '@/components/kit';
import { useRecords } from '@/stores/records';

import { OrderReceipt } from './orders/OrderReceipt';
import { projectSteps, supplySteps } from './orders/timelines';
import { useOrderUpdates } from './orders/useOrderUpdates';
import { useAppNavigation, type ScreenProps } from './routes';

export function OrderScreen({ route: { params } }: ScreenProps<'Order'>) {
  const order = useRecords(({ orders }) => orders.get(params.orderId));
  const project = useRecords(({ projects }) => projects.get(params.orderId));
  const loading = useRecords((state) => state.loading);
  useOrderUpdates();

  if (order) return <SupplyOrderPage order={order} placed={params.placed} />;
  if (project) return <ProjectOrderPage project={project} />;
  const message = 'It is not on this device. Go back to see your orders.';
  return (
    <Page title="Order">
      {loading ? (
        <Pulse height={240} />
      ) : (
        <Blank icon={Package} title="No such order" message={message} />
      )}
    </Page>
  );
}

/** What became of the money, for an order that is not on its way. */
function moneyNote({ status, paymentRef }: SupplyOrder): string {
  if (status === 'failed') return 'The card was declined, and nothing was charged.';
  if (status === 'pending_payment') {
    return 'Pay for it from the cart. After 30 minutes unpaid it is cancelled.';
  }
  return paymentRef
    ? 'The supplier cancelled this order. The payment goes back to your card.'
    : 'This order was not paid, and nothing was charged.';
}

function SupplyOrderPage({ order, placed }: { order: SupplyOrder; placed?: boolean }) {
  const navigation = useAppNavigation();
  const project = useRecords(({ projects }) => projects.get(order.projectId ?? ''));
  const bought = isBought(order.status);
  const total = formatMoney(orderTotalMinor(order), order.currency);
  const toOrders = () => navigation.popTo('Tabs', { screen: 'Orders' });
  return (
    <Page
      title={`Order ${orderNumberOf(order.id)}`}
      testID="order-screen"
      footer={placed ? <Action label="Done" onPress={toOrders} /> : undefined}
    >
      {bought && placed ? (
        <Notice
          tone="green"
          title="Order placed"
          message={`You paid ${total}. The supplier's updates appear here and in Orders.`}
        />
      ) : null}
      {bought ? null : <Notice tone="amber" message={moneyNote(order)} />}
      <Panel>
        <Timeline steps={supplySteps(order)} testID="order-timeline" />
      </Panel>
      <Panel>
        <Txt variant="strong">{order.fulfilment === 'delivery' ? 'Delivery to' : 'Pickup'}</Txt>
        <Txt tone="secondary">{order.address ?? "Give the order's number at the supplier."}</Txt>
        {project ? (
          <LinkRow
            label="For the project"
            hint={project.name}
            onPress={() => navigation.navigate('Project', { projectId: project.id })}
          />
        ) : null}
      </Panel>
      <Section title="Materials">
        <OrderReceipt order={order} />
      </Section>
    </Page>
  );
}

function ProjectOrderPage({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const client = useRecords(({ clients }) => clients.get(project.clientId ?? ''));
  const open = () => navigation.navigate('Project', { projectId: project.id });
  return (
    <Page
      title={project.name}
      subtitle={client?.name}
      testID="order-screen"
      footer={<Action label="Open project" onPress={open} />}
    >
      <Panel>
        <Timeline steps={projectSteps(project)} testID="order-timeline" />
      </Panel>
      <Panel>
        <ValueRow
          strong
          label={project.vatPct > 0 ? 'Total before VAT' : 'Total'}
          value={formatMoney(project.totalMinor, project.currency)}
        />
      </Panel>
    </Page>
  );
}
