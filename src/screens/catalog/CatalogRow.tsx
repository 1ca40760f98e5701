// A catalog row with its "Add to cart" button, which counts what the cart already holds.
import { availableOf } from '@core/orders';
import type { Material } from '@core/records';
import { MOST_PER_LINE } from '@core/records/orderRequests';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';

import { MaterialRow } from '@/components/catalog/MaterialRow';
import { IconAction } from '@/components/kit';
import { qtyInCart, setCartQty, useSupplyCart } from '@/stores/cart';
import { useOnline } from '@/stores/connection';

export const CatalogRow = memo(function CatalogRow({ material }: { material: Material }) {
  const online = useOnline();
  const qty = useSupplyCart(({ lines }) => qtyInCart(lines, material.id));
  const add = (
    <IconAction
      icon={Plus}
      kind="secondary"
      label={`Add to cart: ${material.name}${qty ? `, ${qty} in the cart` : ''}`}
      count={qty}
      disabled={!online || qty >= Math.min(availableOf(material), MOST_PER_LINE)}
      onPress={() => setCartQty(material.id, qty + 1)}
    />
  );
  return <MaterialRow material={material} trailing={add} />;
});
