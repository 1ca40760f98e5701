// The two ways to count a project's sheets, what each costs, and the switch between them.
import { StyleSheet, type TextStyle } from 'react-native';

import {
  Grow,
  Meter,
  Notice,
  Panel,
  Row,
  Rule,
  Section,
  Tag,
  Toggle,
  Txt,
  ValueRow,
} from '@/components/kit';
import { useFollowRevision } from '@/hooks/useFollowRevision';
import type { ProjectView } from '@/hooks/useProjectView';
import { useTask } from '@/hooks/useTask';
import { editProject } from '@/stores/projects';
import { formatMoney } from '@core/money';

const PENDING = '…';

export function SheetSharing({ view }: { view: ProjectView }) {
  const { project, estimate, catalog, layoutProgress } = view;
  const { shareSheets, currency } = project;
  const { sheets, formulaTotalMinor, sharedTotalMinor } = estimate;
  const follow = useFollowRevision(project.id);
  const share = useTask(async (on: boolean) =>
    follow(await editProject(project.id, () => ({ project: { shareSheets: on } }))),
  );
  if (sheets.length === 0) return null;

  const formulaTotal = formatMoney(formulaTotalMinor, currency);
  const sharedTotal = sharedTotalMinor === null ? PENDING : formatMoney(sharedTotalMinor, currency);
  const laying = sharedTotalMinor === null && !view.proposal;
  return (
    <Section
      title="Sheets"
      hint="The formula buys whole sheets for each piece. Cut together, pieces share them."
      action={estimate.provisional ? <Tag label="Provisional" tone="amber" /> : null}
      testID="sheet-sharing"
    >
      <Panel>
        <Line heading name="Material" formula="By formula" shared="To buy" />
        {sheets.map(({ materialId, byFormula, toBuy }) => (
          <Line
            key={materialId}
            name={catalog.get(materialId)?.name ?? materialId}
            formula={String(byFormula)}
            shared={toBuy === null ? PENDING : String(toBuy)}
            sharing={shareSheets}
          />
        ))}
        <Rule />
        <ValueRow
          label="Total by formula"
          value={formulaTotal}
          tone={shareSheets ? 'secondary' : 'text'}
        />
        <ValueRow
          label="Total with shared sheets"
          value={sharedTotal}
          tone={shareSheets ? 'text' : 'secondary'}
        />
        {laying ? <Meter label="Laying out the sheets" value={layoutProgress} /> : null}
        <Rule />
        <Toggle
          label="Share sheets"
          hint={shareSheets ? 'Priced by the sheets to buy.' : 'Priced by the formula.'}
          value={shareSheets}
          onChange={share.run}
        />
        {share.error ? <Notice tone="danger" message={share.error} /> : null}
      </Panel>
    </Section>
  );
}

interface LineProps {
  name: string;
  formula: string;
  shared: string;
  /** Which column is the price. */
  sharing?: boolean;
  heading?: boolean;
}

function Line({ name, formula, shared, sharing, heading }: LineProps) {
  const cell = (text: string, priced: boolean, style: TextStyle) => (
    <Txt
      variant={heading ? 'label' : priced ? 'strong' : 'body'}
      tone={priced && !heading ? 'text' : 'secondary'}
      align="right"
      style={style}
    >
      {text}
    </Txt>
  );
  return (
    <Row
      role="group"
      accessible
      aria-label={heading ? undefined : `${name}: ${formula} by formula, ${shared} to buy`}
      align="flex-start"
    >
      <Grow>
        <Txt variant={heading ? 'label' : 'body'} tone={heading ? 'secondary' : 'text'}>
          {name}
        </Txt>
      </Grow>
      {cell(formula, !sharing, styles.formula)}
      {cell(shared, Boolean(sharing), styles.shared)}
    </Row>
  );
}

const styles = StyleSheet.create({ formula: { minWidth: 68 }, shared: { minWidth: 44 } });
