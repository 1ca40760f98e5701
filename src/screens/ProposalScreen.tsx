// Placeholder.
import { Page } from '@/components/kit';

export function ProposalScreen() {
  return <Page title="Proposal" />;
}
