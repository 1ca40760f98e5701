// Placeholder.
import { Page } from '@/components/kit';

export function UnsentScreen() {
  return <Page title="Unsent" />;
}
