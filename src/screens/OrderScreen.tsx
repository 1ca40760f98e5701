// Placeholder.
import { Page } from '@/components/kit';

export function OrderScreen() {
  return <Page title="Order" />;
}
