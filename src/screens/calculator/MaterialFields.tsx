// The boards and edging of an item.
import { memo } from 'react';

import { Section } from '@/components/kit';
import { MaterialField } from '@/components/project/MaterialField';
import type { Catalog, Item } from '@core/records';

import type { ChangeItem } from './useCalculation';

const BOARDS = ['board'] as const;
const PANELS = ['back_panel', 'board'] as const;
const EDGINGS = ['edging'] as const;

const SLOTS = [
  { field: 'bodyMaterialId', label: 'Body', categories: BOARDS, without: undefined },
  { field: 'frontMaterialId', label: 'Fronts', categories: BOARDS, without: 'Same as the body' },
  { field: 'backMaterialId', label: 'Back panel', categories: PANELS, without: 'No back' },
  { field: 'bodyEdgingId', label: 'Body edging', categories: EDGINGS, without: 'None' },
  {
    field: 'frontEdgingId',
    label: 'Front edging',
    categories: EDGINGS,
    without: 'Same as the body',
  },
] as const;

interface Props {
  item: Item;
  catalog: Catalog;
  change: ChangeItem;
}

const sameMaterials = (before: Props, after: Props) =>
  before.catalog === after.catalog &&
  SLOTS.every(({ field }) => before.item[field] === after.item[field]);

export const MaterialFields = memo(function MaterialFields({ item, catalog, change }: Props) {
  return (
    <Section title="Materials">
      {SLOTS.map(({ field, label, categories, without }) => {
        const give = (id: string | null) => change((before) => ({ ...before, [field]: id }));
        return (
          <MaterialField
            key={field}
            label={label}
            materialId={item[field]}
            catalog={catalog}
            categories={categories}
            placeholder={without}
            onChange={give}
            onClear={without ? () => give(null) : undefined}
          />
        );
      })}
    </Section>
  );
}, sameMaterials);
