// A period's revenue with its chart, on one card for each currency.
import { periodBefore, revenueOf, type Period } from '@core/analytics';
import { formatMoney } from '@core/money';
import { counted } from '@core/numbers';
import type { Project } from '@core/records';

import { Panel, Rule, Stack, Txt, ValueRow } from '@/components/kit';

import { RevenueChart } from './RevenueChart';

interface Props {
  projects: readonly Project[];
  period: Period;
  ownCurrency: string;
}

export function RevenueCards({ projects, period, ownCurrency }: Props) {
  const revenues = revenueOf(projects, period, ownCurrency);
  return revenues.map(({ currency, totalMinor, projectCount, previousMinor, steps }) => (
    <Panel key={currency}>
      <Stack gap={2}>
        <Txt variant="eyebrow" tone="secondary" role="heading" aria-level={2}>
          {revenues.length > 1 ? `Revenue in ${currency}` : 'Revenue'}
        </Txt>
        <Txt variant="total" testID={`revenue-${currency}`}>
          {formatMoney(totalMinor, currency)}
        </Txt>
        <Txt variant="small" tone="secondary">
          {projectCount > 0
            ? `${counted(projectCount, 'project')} done, without VAT`
            : 'A project counts here on the day you mark it done.'}
        </Txt>
      </Stack>
      <RevenueChart steps={steps} currency={currency} />
      <Rule />
      <ValueRow label={periodBefore(period).label} value={formatMoney(previousMinor, currency)} />
    </Panel>
  ));
}
