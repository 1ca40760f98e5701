// Placeholder.
import { Page } from '@/components/kit';

export function PortfolioScreen() {
  return <Page title="Portfolio" />;
}
