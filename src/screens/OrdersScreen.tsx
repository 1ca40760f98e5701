// Placeholder.
import { Page } from '@/components/kit';

export function OrdersScreen() {
  return <Page title="Orders" />;
}
