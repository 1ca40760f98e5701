// Placeholder.
import { Page } from '@/components/kit';

export function PortfolioEntryScreen() {
  return <Page title="PortfolioEntry" />;
}
