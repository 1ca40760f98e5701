// Placeholder.
import { Page } from '@/components/kit';

export function ProfileEditScreen() {
  return <Page title="ProfileEdit" />;
}
