// Placeholder.
import { Page } from '@/components/kit';

export function ProfileSetupScreen() {
  return <Page title="ProfileSetup" />;
}
