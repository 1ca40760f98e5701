// The hardware and hours, filled in from the design and open to change.
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, useState } from 'react';
import { useController } from 'react-hook-form';

import { Action, Field, LinkRow, Panel, Section } from '@/components/kit';
import { MaterialPicker } from '@/components/project/MaterialField';
import { newId } from '@/services/ids';
import { HARDWARE_NOUNS, hardwareCountText, hardwareOf, withHardware } from '@core/detailing';
import { numberText } from '@core/numbers';
import type { HardwareChoice, HardwareRow } from '@core/records';

import { HardwareSheet } from './HardwareSheet';
import type { Calculation, ChangeItem, ItemControl } from './useCalculation';

const HARDWARE = ['hardware'] as const;

function wordsFor(row: HardwareRow, product: string | undefined) {
  if (!row.kind) return { label: `${row.qty} × ${product}` };
  if (row.qty === 0) return { label: `No ${HARDWARE_NOUNS[row.kind]}s`, hint: 'Removed by you' };
  const count = hardwareCountText(row);
  const edited = row.qty !== row.neededQty && `the design needs ${row.neededQty}`;
  const hint = [product, row.note, edited].filter(Boolean).join(' · ');
  return { label: product ? count : `${count}: choose`, hint };
}

const Line = memo(function Line(props: {
  rowKey: string;
  label: string;
  hint?: string;
  onOpen: (key: string) => void;
}) {
  const { rowKey, onOpen, ...words } = props;
  return <LinkRow {...words} onPress={() => onOpen(rowKey)} testID={`hardware-${rowKey}`} />;
});

export function HardwareFields(props: { calculation: Calculation; change: ChangeItem }) {
  const { item, catalog } = props.calculation;
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [adding, setAdding] = useState(false);
  const rows = hardwareOf(item, catalog);
  const open = rows.find((row) => row.key === openKey);
  const edit = (key: string, change: Partial<HardwareChoice>) =>
    props.change((before) => withHardware(before, key, change));
  const productOf = ({ materialId }: HardwareRow) =>
    materialId ? (catalog.get(materialId)?.name ?? materialId) : undefined;

  return (
    <Section title="Hardware" hint="For one piece.">
      <Panel>
        {rows.map((row) => (
          <Line
            key={row.key}
            rowKey={row.key}
            {...wordsFor(row, productOf(row))}
            onOpen={setOpenKey}
          />
        ))}
        <Action kind="quiet" icon={Plus} label="Add hardware" onPress={() => setAdding(true)} />
      </Panel>
      {adding ? (
        <MaterialPicker
          label="Add hardware"
          categories={HARDWARE}
          onChange={(materialId) => edit(newId(), { materialId, qty: 1, picked: true })}
          onClose={() => setAdding(false)}
        />
      ) : null}
      {open ? (
        <HardwareSheet
          title={wordsFor(open, productOf(open)).label}
          row={open}
          catalog={catalog}
          onChange={(change) => edit(open.key, change)}
          onClose={() => setOpenKey(null)}
        />
      ) : null}
    </Section>
  );
}

export const HoursField = memo(function HoursField(props: { control: ItemControl; hours: number }) {
  const { field, fieldState } = useController({ control: props.control, name: 'labourHours' });
  const follows = field.value === null;
  return (
    <Section title="Labour">
      <Field
        label="Hours for one piece"
        unit="h"
        keypad="decimal"
        value={field.value ?? numberText(props.hours)}
        onChangeText={field.onChange}
        hint={follows ? 'Follows the design until you type your own.' : 'Set by you.'}
        error={fieldState.error?.message}
      />
      {follows ? null : (
        <Action
          kind="quiet"
          icon={RotateCcw}
          label="Reset hours"
          onPress={() => field.onChange(null)}
        />
      )}
    </Section>
  );
});
