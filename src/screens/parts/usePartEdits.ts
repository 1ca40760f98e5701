// Saves changes to an item's rows, following the edit into a revision where it makes one.
import { useFollowRevision } from '@/hooks/useFollowRevision';
import { useCatalog } from '@/stores/catalog';
import { editItem } from '@/stores/projects';
import { calculatedPartsOf, partsOf, withPartReset, withPartValues } from '@core/detailing';
import { LIMITS, type Catalog, type Item, type PartValues } from '@core/records';

export const ROW_LIMIT_TEXT = `An item holds at most ${LIMITS.rowsPerItem} rows. Remove an added row, or split the item.`;

function rowIn<Row extends { key: string }>(rows: Row[], key: string): Row {
  const row = rows.find((candidate) => candidate.key === key);
  if (!row) throw new Error('The newest revision of this item no longer has this row.');
  return row;
}

export function usePartEdits(projectId: string, itemId: string) {
  const follow = useFollowRevision(projectId);

  async function edit(change: (item: Item, catalog: Catalog) => Item) {
    const { catalog } = useCatalog.getState();
    const saved = await editItem(projectId, itemId, (item) => change(item, catalog));
    follow(saved.projectId);
  }

  // Only the changed fields are carried over: the draft that takes them may have other sizes.
  const changed = (item: Item, catalog: Catalog, key: string, fields: Partial<PartValues>) =>
    withPartValues(item, catalog, key, { ...rowIn(partsOf(item, catalog), key), ...fields });

  return {
    add: (key: string, values: PartValues) =>
      edit((item, catalog) => {
        if (partsOf(item, catalog).length >= LIMITS.rowsPerItem) throw new Error(ROW_LIMIT_TEXT);
        return withPartValues(item, catalog, key, values);
      }),
    change: (key: string, fields: Partial<PartValues>) =>
      edit((item, catalog) => changed(item, catalog, key, fields)),
    restore: (key: string) =>
      edit((item, catalog) => {
        const { qty } = rowIn(calculatedPartsOf(item, catalog), key);
        return changed(item, catalog, key, { qty });
      }),
    reset: (key: string) => edit((item) => withPartReset(item, key)),
  };
}

export type PartEdits = ReturnType<typeof usePartEdits>;
