// Placeholder.
import { Page } from '@/components/kit';

export function WorkshopScreen() {
  return <Page title="Workshop" />;
}
