// What the workshop's PDF and CSV cover: a project, or one of its items under the project's marks.
import { cutListOfItem, type CutList } from '../cutting';
import { itemTitle } from '../records';
import type { Catalog, Item, ItemEstimate, Project } from '../records';
import { safeFileName } from './fileName';

export interface WorkshopSource {
  project: Pick<Project, 'name' | 'revision'>;
  items: readonly Item[];
  catalog: Catalog;
  estimate: { items: readonly ItemEstimate[] };
  cutList: CutList;
}

export interface WorkshopItem {
  item: Item;
  estimate: ItemEstimate;
  /** What its marks start with. */
  letter: string;
}

/** Refuses a list that would lack rows, since nobody at the saw could tell. */
export function workshopJobOf(source: WorkshopSource, itemId?: string) {
  const { project, catalog } = source;
  const cutList = itemId ? cutListOfItem(source.cutList, itemId) : source.cutList;
  const marks = new Map(cutList.flatMap(({ rows }) => rows.map((row) => [row.itemId, row.mark])));
  const items = source.items.flatMap((item): WorkshopItem[] => {
    const estimate = source.estimate.items.find((other) => other.itemId === item.id);
    if (!estimate || (itemId && item.id !== itemId)) return [];
    const lost = estimate.parts.find((part) => !catalog.has(part.materialId));
    if (lost) {
      throw new Error(
        `${itemTitle(item)}: the board of ${lost.name} is not in the catalog. Refresh the catalog or choose another board.`,
      );
    }
    return [{ item, estimate, letter: marks.get(item.id)?.replace(/\d+$/, '') ?? '' }];
  });
  if (items.length === 0) throw new Error('There are no parts to export. Add an item first.');
  return { project, catalog, cutList, items, only: itemId ? items[0]! : null };
}

export type WorkshopJob = ReturnType<typeof workshopJobOf>;

/** The item's letter comes early, so that a long name cut short still differs from the others. */
export function workshopFileName({ project, only }: WorkshopJob, extension: string): string {
  const revision = project.revision > 1 ? `rev ${project.revision}` : '';
  const item = only ? `${only.letter} ${itemTitle(only.item)} -` : '';
  return safeFileName(`Parts ${revision} ${item} ${project.name}`, extension);
}
