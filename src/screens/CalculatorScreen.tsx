// Placeholder.
import { Page } from '@/components/kit';

export function CalculatorScreen() {
  return <Page title="Calculator" />;
}
