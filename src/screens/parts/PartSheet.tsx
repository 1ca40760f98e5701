// The sheet that overrides a row field by field, or adds one.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Action, BottomSheet, FormField, Notice, Row, ValueRow } from '@/components/kit';
import { MaterialField } from '@/components/project/MaterialField';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { newId } from '@/services/ids';
import { useCatalog } from '@/stores/catalog';
import { ask } from '@/stores/prompts';
import { SPACE } from '@/theme';
import { calculatedPartsOf, cutSizeOf, partsOf, withPartValues } from '@core/detailing';
import { sizeText } from '@core/documents/sheetDrawing';
import type { Catalog, Item, PartField, PartRow } from '@core/records';

import { EdgesField } from './EdgesField';
import { changedFields, newPartFormSchema, partFormSchema, typedValuesOf } from './partForm';
import type { PartEdits } from './usePartEdits';

const SHEET_GOODS = ['board', 'back_panel'] as const;

interface Props {
  item: Item;
  /** Absent for a new row. */
  row?: PartRow;
  edits: PartEdits;
  onClose: () => void;
}

function cutSizeText(item: Item, catalog: Catalog, key: string, typed: object): string {
  const values = partFormSchema.safeParse({ ...typed, name: key, qty: '1' }).data;
  const rows = values && partsOf(withPartValues(item, catalog, key, values), catalog);
  const row = rows?.find((candidate) => candidate.key === key);
  return row ? `${sizeText(cutSizeOf(row, catalog))} mm` : '–';
}

export function PartSheet({ item, row, edits, onClose }: Props) {
  const catalog = useCatalog((state) => state.catalog);
  const [key] = useState(() => row?.key ?? newId());
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(row ? partFormSchema : newPartFormSchema),
    defaultValues: typedValuesOf(item, row),
    mode: 'onTouched',
  });
  const { isDirty } = formState;
  const typed = useWatch({ control });
  const calculated = calculatedPartsOf(item, catalog).find((part) => part.key === key);

  const task = useTask(async (work: () => Promise<void>) => {
    await work();
    onClose();
  });
  const save = handleSubmit((values) => {
    if (!row) return task.run(() => edits.add(key, values));
    const fields = changedFields(row, values);
    // Saving a row that is marked for checking confirms its size.
    if (Object.keys(fields).length === 0 && !row.needsCheck) return onClose();
    return task.run(() => edits.change(key, fields));
  });

  async function leave() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  async function remove() {
    const message = 'You added this row, so it cannot be restored.';
    const question = { title: 'Remove this part?', message, confirm: 'Remove', danger: true };
    if (row?.added && !(await ask(question))) return;
    await task.run(() => edits.change(key, { qty: 0 }));
  }

  const field = (name: PartField) => ({
    control,
    name,
    hint:
      calculated && String(calculated[name]) !== typed[name]?.trim()
        ? `Calculated: ${calculated[name]}`
        : undefined,
  });
  const choose = (name: PartField) => (value: string) =>
    setValue(name, value, { shouldDirty: true });

  return (
    <BottomSheet
      open
      title={row?.name ?? 'Add a part'}
      onClose={leave}
      testID="part-sheet"
      footer={
        <>
          {task.error ? <Notice tone="danger" title="Not saved" message={task.error} /> : null}
          <Action label={row ? 'Save part' : 'Add part'} onPress={save} busy={task.busy} />
        </>
      }
    >
      {row?.needsCheck ? (
        <Notice
          tone="amber"
          message="The item changed after this size was typed. Save to keep it, or reset the row."
        />
      ) : null}
      <Row align="flex-start">
        <FormField {...field('name')} label="Part name" style={styles.wide} />
        <FormField {...field('qty')} label="Quantity" keypad="whole" style={styles.narrow} />
      </Row>
      <Row align="flex-start">
        <FormField
          {...field('lengthMm')}
          label="Length, with the grain"
          unit="mm"
          keypad="whole"
          style={styles.narrow}
        />
        <FormField
          {...field('widthMm')}
          label="Width"
          unit="mm"
          keypad="whole"
          style={styles.narrow}
          onSubmitEditing={() => {}}
        />
      </Row>
      <MaterialField
        label="Material"
        materialId={typed.materialId}
        catalog={catalog}
        categories={SHEET_GOODS}
        onChange={choose('materialId')}
      />
      <EdgesField value={typed.edges ?? ''} onChange={choose('edges')} />
      <ValueRow
        label="Cut size"
        hint="The finished size less its edging"
        value={cutSizeText(item, catalog, key, typed)}
        testID="cut-size"
      />
      {row ? (
        <Row gap={SPACE.sm}>
          {row.overriddenFields.length > 0 ? (
            <Action
              compact
              kind="secondary"
              label="Reset row"
              onPress={() => task.run(() => edits.reset(key))}
              style={styles.narrow}
            />
          ) : null}
          <Action compact kind="danger" label="Remove row" onPress={remove} style={styles.narrow} />
        </Row>
      ) : null}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ wide: { flex: 2 }, narrow: { flex: 1 } });
