// Placeholder.
import { Page } from '@/components/kit';

export function AnalyticsScreen() {
  return <Page title="Analytics" />;
}
