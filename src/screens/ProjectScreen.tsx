// Placeholder.
import { Page } from '@/components/kit';

export function ProjectScreen() {
  return <Page title="Project" />;
}
