// Bays, doors, shelves, drawers and rails. Each follows the sizes until it is set.
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';

import { FormField, IconAction, Panel, Section, Stepper } from '@/components/kit';
import { countsOf, DEFAULT_DRAWER_HEIGHT_MM } from '@core/detailing';
import { COUNT_RANGES, type CountName, type Item } from '@core/records';

import type { ChangeItem, ItemControl } from './useCalculation';

const ALL_COUNTS = Object.keys(COUNT_RANGES) as CountName[];
const DRAWER_UNIT_COUNTS: CountName[] = ['bays', 'drawersPerBay'];

interface CountProps {
  name: CountName;
  value: number;
  set: boolean;
  min: number;
  max: number;
  change: ChangeItem;
}

const Count = memo(function Count({ name, set, change, ...range }: CountProps) {
  const { label } = COUNT_RANGES[name];
  const give = (count: number | null) => change((item) => ({ ...item, [name]: count }));
  const reset = <IconAction icon={RotateCcw} label={`Reset ${label}`} onPress={() => give(null)} />;
  return (
    <Stepper
      {...range}
      label={label}
      hint={set ? 'Set by you' : undefined}
      accessory={set ? reset : undefined}
      onChange={give}
      testID={`count-${name}`}
    />
  );
});

interface Props {
  item: Item;
  control: ItemControl;
  change: ChangeItem;
}

export function CountFields({ item, control, change }: Props) {
  const counts = countsOf(item);
  const drawerUnit = item.type === 'drawer_unit';
  const typedHeight = useWatch({ control, name: 'drawerHeightMm' });
  return (
    <Section title="Inside" hint="Each count follows the sizes until you set it.">
      <Panel>
        {(drawerUnit ? DRAWER_UNIT_COUNTS : ALL_COUNTS).map((name) => (
          <Count
            key={name}
            name={name}
            value={counts[name]}
            set={item[name] !== null}
            min={drawerUnit ? 1 : COUNT_RANGES[name].least}
            max={name === 'hangingBays' ? counts.bays : COUNT_RANGES[name].most}
            change={change}
          />
        ))}
        {!drawerUnit && (counts.drawersPerBay > 0 || typedHeight) ? (
          <FormField
            control={control}
            name="drawerHeightMm"
            label="Drawer height"
            placeholder={String(DEFAULT_DRAWER_HEIGHT_MM)}
            unit="mm"
            keypad="whole"
          />
        ) : null}
      </Panel>
    </Section>
  );
}
