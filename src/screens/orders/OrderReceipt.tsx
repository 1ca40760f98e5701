// An order's lines and sums, the same before paying and after.
import { quantityText } from '@core/catalog';
import { formatMoney } from '@core/money';
import { orderTotalMinor } from '@core/orders';
import type { SupplyOrder } from '@core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel, Rule, ValueRow } from '@/components/kit';
import { useCatalog } from '@/stores/catalog';

type Sums = Pick<SupplyOrder, 'subtotalMinor' | 'deliveryMinor' | 'currency' | 'fulfilment'>;

interface Props<Line> {
  order: Sums & { lines: readonly Line[] };
  notesFor?: (line: Line) => ReactNode;
}

export function OrderReceipt<Line extends SupplyOrder['lines'][number]>(props: Props<Line>) {
  const { order, notesFor } = props;
  const catalog = useCatalog((state) => state.catalog);
  const money = (minor: number) => formatMoney(minor, order.currency);
  const delivered = order.fulfilment === 'delivery';
  return (
    <Panel>
      {order.lines.map((line) => {
        const { materialId, qty, priceMinor } = line;
        const material = catalog.get(materialId);
        return (
          <View key={materialId} testID={`receipt-line-${materialId}`}>
            <ValueRow
              label={material?.name ?? materialId}
              hint={`${material ? quantityText(qty, material.unit) : qty} × ${money(priceMinor)}`}
              value={money(qty * priceMinor)}
            />
            {notesFor?.(line)}
          </View>
        );
      })}
      <Rule />
      <ValueRow label="Subtotal" value={money(order.subtotalMinor)} />
      <ValueRow
        label={delivered ? 'Delivery' : 'Pickup'}
        value={order.deliveryMinor ? money(order.deliveryMinor) : 'Free'}
      />
      <ValueRow strong label="Total" value={money(orderTotalMinor(order))} testID="order-total" />
    </Panel>
  );
}
