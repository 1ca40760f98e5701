// From cost to what the client pays: markup, extras and VAT, in lines that add up.
import { Grow, Panel, Row, Rule, Section, ValueRow } from '@/components/kit';
import { formatMoney } from '@core/money';
import { numberText, sumOf, typedNumber } from '@core/numbers';
import { markupField, vatField, type Pricing, type ProjectEstimate } from '@core/records';

import { Extras } from './Extras';
import { SavedField } from './SavedField';
import type { ProjectEditor } from './useProjectEditor';

const PERCENTAGES = [
  { name: 'markupPct', label: 'Markup', schema: typedNumber(markupField, '%') },
  { name: 'vatPct', label: 'VAT', schema: typedNumber(vatField, '%') },
] as const;

export function Price({ editor }: { editor: ProjectEditor }) {
  const { view, pricing, isDraft, reprice } = editor;
  return (
    <Section title="Price">
      <Row align="flex-start">
        {PERCENTAGES.map(({ name, label, schema }) => (
          <Grow key={name}>
            <SavedField
              label={label}
              unit="%"
              keypad="decimal"
              deliberate={!isDraft}
              stored={numberText(pricing[name])}
              schema={schema}
              save={(value) => reprice({ [name]: value })}
            />
          </Grow>
        ))}
      </Row>
      <Extras editor={editor} />
      {view && view.items.length + pricing.extras.length > 0 ? (
        <Totals estimate={view.estimate} pricing={pricing} />
      ) : null}
    </Section>
  );
}

function Totals({ estimate, pricing }: { estimate: ProjectEstimate; pricing: Pricing }) {
  const { breakdown, totalMinor, vatMinor, grossMinor, provisional } = estimate;
  const { currency, extras, markupPct, vatPct } = pricing;
  const money = (minor: number) => formatMoney(minor, currency);
  return (
    <Panel testID="totals">
      <ValueRow label="Sheets" value={money(breakdown.sheetsMinor)} />
      <ValueRow label="Edging" value={money(breakdown.edgingMinor)} />
      <ValueRow label="Hardware" value={money(breakdown.hardwareMinor)} />
      <ValueRow label="Labour" value={money(breakdown.labourMinor)} />
      <Rule />
      <ValueRow label="Cost" value={money(breakdown.costMinor)} testID="project-cost" />
      <ValueRow label={`Markup ${markupPct}%`} value={money(breakdown.markupMinor)} />
      {extras.length > 0 ? (
        <ValueRow label="Extras" value={money(sumOf(extras, (extra) => extra.amountMinor))} />
      ) : null}
      <Rule />
      <ValueRow
        strong
        label="Total"
        hint={provisional ? 'Provisional until the sheets are laid out' : undefined}
        value={money(totalMinor)}
        testID="project-total"
      />
      {vatPct > 0 ? (
        <>
          <ValueRow label={`VAT ${vatPct}%`} value={money(vatMinor)} testID="project-vat" />
          <ValueRow strong label="With VAT" value={money(grossMinor)} testID="project-gross" />
        </>
      ) : null}
    </Panel>
  );
}
