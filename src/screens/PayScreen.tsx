// Placeholder.
import { Page } from '@/components/kit';

export function PayScreen() {
  return <Page title="Pay" />;
}
