// Where an item's total comes from, line by line.
import { memo } from 'react';

import { Panel, Rule, Section, ValueRow } from '@/components/kit';
import { formatMoney } from '@core/money';
import { areaText, counted, metresText, sumOf } from '@core/numbers';

import type { Calculation } from './useCalculation';

const Line = memo(ValueRow);

export function CostBreakdown({ calculation }: { calculation: Calculation }) {
  const { item, project, catalog, estimate } = calculation;
  const { breakdown } = estimate;
  const money = (minor: number) => formatMoney(minor, project.currency);
  const nameOf = (id: string) => catalog.get(id)?.name ?? id;
  const each = item.qty > 1 ? ' each' : '';
  const boards = estimate.boards.map(
    ({ materialId, areaMm2, sheets }) =>
      `${nameOf(materialId)}: ${areaText(areaMm2)}, ${counted(sheets, 'sheet')}${each}`,
  );
  const edging = estimate.edging.map(
    ({ materialId, lengthMm }) => `${nameOf(materialId)}: ${metresText(lengthMm)}${each}`,
  );
  const pieces = sumOf(estimate.hardware, (row) => (row.materialId ? row.qty : 0));
  const hint = project.shareSheets
    ? 'With whole sheets for each piece. The project shares sheets, so its line will differ.'
    : 'With whole sheets for each piece. The project can share sheets instead.';

  return (
    <Section title="Cost" hint={hint} testID="breakdown">
      <Panel>
        <Line label="Sheets" hint={boards.join('\n')} value={money(breakdown.sheetsMinor)} />
        <Line
          label="Edging"
          hint={edging.join('\n') || 'None'}
          value={money(breakdown.edgingMinor)}
        />
        <Line
          label="Hardware"
          hint={counted(pieces, 'piece') + each}
          value={money(breakdown.hardwareMinor)}
        />
        <Line
          label="Labour"
          hint={`${estimate.labourHours} h${each} at ${money(project.labourRatePerHour)}`}
          value={money(breakdown.labourMinor)}
        />
        <Rule />
        <Line label="Cost" value={money(breakdown.costMinor)} />
        <Line label={`Markup ${project.markupPct}%`} value={money(breakdown.markupMinor)} />
        <Rule />
        <Line
          strong
          label={item.qty > 1 ? `Total for ${item.qty}` : 'Total'}
          value={money(breakdown.totalMinor)}
          testID="item-total"
        />
      </Panel>
    </Section>
  );
}
