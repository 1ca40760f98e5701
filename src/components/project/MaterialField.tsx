// A material as a field, and the searchable catalog that it opens.
import { useMemo, useState } from 'react';

import { MaterialRow } from '@/components/catalog/MaterialRow';
import { Blank, BottomSheet, PageList, PickerField, SearchField } from '@/components/kit';
import { refreshCatalog, useCatalog } from '@/stores/catalog';
import { searchMaterials } from '@core/catalog';
import type { Catalog, HardwareKind, MaterialCategory } from '@core/records';

interface PickerProps {
  label: string;
  materialId?: string | null;
  categories: readonly MaterialCategory[];
  /** Listed first. */
  hardwareKind?: HardwareKind | null;
  onChange: (materialId: string) => void;
}

export function MaterialPicker(props: PickerProps & { onClose: () => void }) {
  const { label, materialId, categories, hardwareKind, onChange, onClose } = props;
  const materials = useCatalog((state) => state.materials);
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const matches = searchMaterials(materials, query, categories);
    const rank = (one: (typeof matches)[number]) =>
      categories.indexOf(one.category) -
      Number(!!hardwareKind && one.hardwareKind === hardwareKind);
    return matches.sort((a, b) => rank(a) - rank(b));
  }, [materials, query, categories, hardwareKind]);

  const refresh = { label: 'Refresh', onPress: () => void refreshCatalog().catch(() => {}) };
  const nothing = query.trim() ? (
    <Blank title="No match" message="Try fewer words, a thickness or the SKU." />
  ) : (
    <Blank title="No materials yet" message="Connect once to load the catalog." action={refresh} />
  );
  return (
    <BottomSheet
      open
      title={label}
      onClose={onClose}
      scroll={false}
      header={<SearchField label="Search materials" value={query} onChangeText={setQuery} />}
      testID="material-picker"
    >
      <PageList
        data={found}
        keyExtractor={(material) => material.id}
        ListEmptyComponent={nothing}
        renderItem={({ item }) => (
          <MaterialRow
            material={item}
            selected={item.id === materialId}
            onPress={() => {
              onChange(item.id);
              onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}

interface Props extends PickerProps {
  catalog: Catalog;
  placeholder?: string;
  error?: string;
  onClear?: () => void;
}

export function MaterialField({ catalog, placeholder, error, onClear, ...picker }: Props) {
  const [open, setOpen] = useState(false);
  const { label, materialId } = picker;
  const listed = useCatalog((state) => state.catalog.get(materialId ?? ''));
  return (
    <>
      <PickerField
        label={label}
        value={materialId && ((catalog.get(materialId) ?? listed)?.name ?? materialId)}
        placeholder={placeholder}
        error={error}
        onPress={() => setOpen(true)}
        onClear={onClear}
      />
      {open ? <MaterialPicker {...picker} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
