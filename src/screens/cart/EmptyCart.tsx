// What Cart and Checkout show when there is nothing to buy.
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

import { Blank, Page } from '@/components/kit';

import { useAppNavigation } from '../routes';

export function EmptyCart({ title }: { title: string }) {
  const navigation = useAppNavigation();
  const toCatalog = () => navigation.popTo('Tabs', { screen: 'Catalog' });
  return (
    <Page title={title}>
      <Blank
        icon={ShoppingCart}
        title="Your cart is empty"
        message="Add materials from the catalog, or a whole shopping list from a project's parts."
        action={{ label: 'Open the catalog', onPress: toCatalog }}
      />
    </Page>
  );
}
