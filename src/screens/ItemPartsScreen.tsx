// Placeholder.
import { Page } from '@/components/kit';

export function ItemPartsScreen() {
  return <Page title="ItemParts" />;
}
