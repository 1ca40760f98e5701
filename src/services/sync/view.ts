// What screens see: the live records with the queue laid over them, updated by what changed.
import type {
  Client,
  Item,
  PortfolioPhoto,
  Profile,
  Project,
  Proposal,
  RecordOf,
  Resource,
  SupplyOrder,
} from '@core/records';

import type { Replica, Touched } from './replica';
import { ShardedMap } from './shardedMap';

export type RecordsView = {
  profile: Profile | null;
  clients: ShardedMap<Client>;
  projects: ShardedMap<Project>;
  items: ShardedMap<Item>;
  photos: ShardedMap<PortfolioPhoto>;
  proposals: ShardedMap<Proposal>;
  orders: ShardedMap<SupplyOrder>;
  itemsByProject: ShardedMap<readonly Item[]>;
  photosByProject: ShardedMap<readonly PortfolioPhoto[]>;
  proposalByProject: ShardedMap<Proposal>;
};

export const EMPTY_VIEW: RecordsView = {
  profile: null,
  clients: new ShardedMap(),
  projects: new ShardedMap(),
  items: new ShardedMap(),
  photos: new ShardedMap(),
  proposals: new ShardedMap(),
  orders: new ShardedMap(),
  itemsByProject: new ShardedMap(),
  photosByProject: new ShardedMap(),
  proposalByProject: new ShardedMap(),
};

export function updatedView(view: RecordsView, replica: Replica, touched: Touched[]): RecordsView {
  const changed = <R extends Resource>(name: R) => {
    const records = new Map<string, RecordOf<R> | undefined>();
    for (const { resource, id } of touched) {
      if (resource === name) records.set(id, replica.live(name, id));
    }
    return records;
  };
  const profiles = changed('profiles');
  const items = changed('items');
  const photos = changed('portfolio-photos');
  const proposals = changed('proposals');

  return {
    profile: profiles.size > 0 ? ([...profiles.values()][0] ?? null) : view.profile,
    clients: view.clients.with(changed('clients')),
    projects: view.projects.with(changed('projects')),
    items: view.items.with(items),
    photos: view.photos.with(photos),
    proposals: view.proposals.with(proposals),
    orders: view.orders.with(changed('orders')),
    itemsByProject: regrouped(view.itemsByProject, view.items, items),
    photosByProject: regrouped(view.photosByProject, view.photos, photos),
    proposalByProject: view.proposalByProject.with(
      [...proposals].flatMap(([id, proposal]) => {
        const projectId = (proposal ?? view.proposals.get(id))?.projectId;
        return projectId ? [[projectId, proposal] as const] : [];
      }),
    ),
  };
}

function regrouped<T extends Item | PortfolioPhoto>(
  groups: ShardedMap<readonly T[]>,
  before: ShardedMap<T>,
  changed: ReadonlyMap<string, T | undefined>,
): ShardedMap<readonly T[]> {
  const rebuilt = new Map<string, T[]>();
  const groupOf = ({ projectId }: T) => {
    const group = rebuilt.get(projectId) ?? [...(groups.get(projectId) ?? [])];
    rebuilt.set(projectId, group);
    return group;
  };
  for (const [id, record] of changed) {
    const old = before.get(id);
    if (old === record) continue;
    if (old) groupOf(old).splice(groupOf(old).indexOf(old), 1);
    if (record) groupOf(record).push(record);
  }
  const inOrder = (a: T, b: T) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1);
  return groups.with(
    [...rebuilt].map(([id, group]) => [id, group.length > 0 ? group.sort(inOrder) : undefined]),
  );
}
