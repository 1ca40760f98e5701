// Placeholder.
import { Page } from '@/components/kit';

export function CatalogScreen() {
  return <Page title="Catalog" />;
}
