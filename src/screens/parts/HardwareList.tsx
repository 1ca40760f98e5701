// The hardware of one piece of an item.
import { Panel, Section, ValueRow } from '@/components/kit';
import { hardwareCountText } from '@core/detailing';
import type { Catalog, HardwareRow } from '@core/records';

interface Props {
  rows: readonly HardwareRow[];
  catalog: Catalog;
}

export function HardwareList({ rows, catalog }: Props) {
  if (rows.length === 0) return null;
  return (
    <Section title="Hardware" hint="Chosen in the calculator" testID="hardware">
      <Panel>
        {rows.map((row) => (
          <ValueRow
            key={row.key}
            label={
              row.materialId ? (catalog.get(row.materialId)?.name ?? row.materialId) : 'Not chosen'
            }
            hint={row.note ?? undefined}
            value={hardwareCountText(row)}
            tone={row.materialId ? 'text' : 'amber'}
          />
        ))}
      </Panel>
    </Section>
  );
}
