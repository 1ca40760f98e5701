// What is typed first on site: the type, the quantity and the three sizes.
import { memo } from 'react';
import type { TextInputProps } from 'react-native';

import { Dropdown, FormField, Row, Stack, Txt } from '@/components/kit';
import { SPACE } from '@/theme';
import { ITEM_TYPE_LABELS, ITEM_TYPES, type ItemType } from '@core/records';

import { SIZE_NAMES } from './typedItem';
import type { ItemControl } from './useCalculation';

const TYPES = ITEM_TYPES.map((value) => ({ value, label: ITEM_TYPE_LABELS[value] }));
const SIZE_LABELS = { widthMm: 'Width', heightMm: 'Height', depthMm: 'Depth' };

// A browser's input is selected here, so that typing replaces the size. Phones do it by themselves.
const selectAll: TextInputProps['onFocus'] = ({ target }) =>
  (target as unknown as Partial<HTMLInputElement>).select?.();

interface Props {
  control: ItemControl;
}

export const TypeField = memo(function TypeField(props: {
  type: ItemType;
  onChange: (type: ItemType) => void;
}) {
  return <Dropdown label="Type" options={TYPES} value={props.type} onChange={props.onChange} />;
});

export const SizeFields = memo(function SizeFields({ control }: Props) {
  return (
    <Stack gap={SPACE.sm}>
      <Row align="flex-start" gap={SPACE.sm}>
        {SIZE_NAMES.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={SIZE_LABELS[name]}
            unit="mm"
            keypad="whole"
            onFocus={selectAll}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
      <Txt variant="small" tone="secondary">
        Outer carcass sizes. The back and the fronts come on top of the depth.
      </Txt>
      <Row align="flex-start" gap={SPACE.sm}>
        <FormField
          control={control}
          name="qty"
          label="Quantity"
          keypad="whole"
          onFocus={selectAll}
          style={{ flex: 1 }}
        />
        <FormField
          control={control}
          name="name"
          label="Item name"
          placeholder="Optional"
          onSubmitEditing={() => {}}
          style={{ flex: 2.07 }}
        />
      </Row>
    </Stack>
  );
});
