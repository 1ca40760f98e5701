// Placeholder.
import { Page } from '@/components/kit';

export function MyAccountScreen() {
  return <Page title="MyAccount" />;
}
