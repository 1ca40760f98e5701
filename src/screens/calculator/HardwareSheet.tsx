// One hardware line: its product and quantity.
import { useState } from 'react';

import { Action, BottomSheet, Field } from '@/components/kit';
import { MaterialField } from '@/components/project/MaterialField';
import { typedNumber } from '@core/numbers';
import { hardwareQtyField } from '@core/records';
import type { Catalog, HardwareChoice, HardwareRow } from '@core/records';

const HARDWARE = ['hardware'] as const;
const typedQty = typedNumber(hardwareQtyField);

interface Props {
  title: string;
  row: HardwareRow;
  catalog: Catalog;
  onChange: (change: Partial<HardwareChoice>) => void;
  onClose: () => void;
}

export function HardwareSheet({ title, row, catalog, onChange, onClose }: Props) {
  const [text, setText] = useState(String(row.qty));
  const qty = typedQty.safeParse(text);
  const finish = (change: Partial<HardwareChoice>) => {
    onChange(change);
    onClose();
  };
  const done = () => {
    if (qty.success) finish({ qty: row.kind && qty.data === row.neededQty ? null : qty.data });
  };
  return (
    <BottomSheet
      open
      title={title}
      onClose={qty.success ? done : onClose}
      footer={<Action label="Done" onPress={done} disabled={!qty.success} />}
    >
      <MaterialField
        label="Product"
        materialId={row.materialId}
        catalog={catalog}
        categories={HARDWARE}
        hardwareKind={row.kind}
        onChange={(materialId) => onChange({ materialId, picked: true })}
      />
      <Field
        label="How many"
        value={text}
        onChangeText={setText}
        keypad="whole"
        hint={row.kind ? `The design needs ${row.neededQty} for one piece.` : 'For one piece.'}
        error={qty.error?.issues[0]?.message}
        onSubmitEditing={done}
      />
      {row.kind && row.qty !== row.neededQty ? (
        <Action kind="secondary" label="Follow the design" onPress={() => finish({ qty: null })} />
      ) : null}
      {row.qty > 0 ? (
        <Action kind="danger" label="Remove" onPress={() => finish({ qty: 0 })} />
      ) : null}
    </BottomSheet>
  );
}
