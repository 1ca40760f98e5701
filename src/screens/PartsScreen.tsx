// Placeholder.
import { Page } from '@/components/kit';

export function PartsScreen() {
  return <Page title="Parts" />;
}
