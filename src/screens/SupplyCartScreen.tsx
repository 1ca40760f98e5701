// Placeholder.
import { Page } from '@/components/kit';

export function SupplyCartScreen() {
  return <Page title="SupplyCart" />;
}
