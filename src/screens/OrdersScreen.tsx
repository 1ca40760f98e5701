// The Orders tab: orders to the supplier and projects sent to clients in one list, newest first.
import { sentAtOf } from '@core/projects';
import type { Project, SupplyOrder } from '@core/records';
import Package from 'lucide-react-native/icons/package';
import { useMemo } from 'react';
import type { ListRenderItem } from 'react-native';

import { Blank, Page, PageList, Pulse } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { useRecords } from '@/stores/records';

import { ProjectOrderCard, SupplyOrderCard } from './orders/OrderCards';
import { checkOrders, useOrderUpdates } from './orders/useOrderUpdates';
import type { ScreenProps } from './routes';

type Entry = { id: string; at: string } & ({ order: SupplyOrder } | { project: Project });

const renderEntry: ListRenderItem<Entry> = ({ item }) =>
  'order' in item ? (
    <SupplyOrderCard order={item.order} />
  ) : (
    <ProjectOrderCard project={item.project} sentAt={item.at} />
  );

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const orders = useRecords((state) => state.orders);
  const projects = useRecords((state) => state.projects);
  const loading = useRecords((state) => state.loading);
  const pull = useTask(checkOrders);
  useOrderUpdates();

  const entries = useMemo(() => {
    const all: Entry[] = [...orders.values()].map((order) => ({
      id: order.id,
      at: order.createdAt,
      order,
    }));
    for (const project of projects.values()) {
      const at = sentAtOf(project);
      if (at) all.push({ id: project.id, at, project });
    }
    return all.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  }, [orders, projects]);

  const empty = loading ? (
    <Pulse height={130} />
  ) : (
    <Blank
      icon={Package}
      title="No orders yet"
      message="Order materials from the catalog, or send a proposal to a client. Both are followed here."
      action={{ label: 'Open the catalog', onPress: () => navigation.navigate('Catalog') }}
    />
  );
  return (
    <Page title="Orders" scroll={false} testID="orders-screen">
      <PageList
        data={entries}
        renderItem={renderEntry}
        refreshing={pull.busy}
        onRefresh={pull.run}
        ListEmptyComponent={empty}
      />
    </Page>
  );
}
