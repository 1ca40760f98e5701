// Placeholder.
import { Page } from '@/components/kit';

export function SignInScreen() {
  return <Page title="SignIn" />;
}
