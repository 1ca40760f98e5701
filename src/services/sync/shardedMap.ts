// An immutable map whose copy with a few changes shares nearly everything with the original.

const SHARDS = 128;

function shardOf(key: string): number {
  let hash = 0;
  for (let index = Math.max(0, key.length - 4); index < key.length; index++) {
    hash = hash * 31 + key.charCodeAt(index);
  }
  return hash % SHARDS;
}

/** Iterates in no particular order. */
export class ShardedMap<V> implements ReadonlyMap<string, V> {
  constructor(
    private readonly shards: readonly (ReadonlyMap<string, V> | undefined)[] = [],
    readonly size = 0,
  ) {}

  /** A copy with these values, undefined removing a key; or this map itself if nothing differs. */
  with(changes: Iterable<readonly [string, V | undefined]>): ShardedMap<V> {
    const shards = [...this.shards];
    const copies = new Map<number, Map<string, V>>();
    let size = this.size;
    for (const [key, value] of changes) {
      const index = shardOf(key);
      if (shards[index]?.get(key) === value) continue;
      const shard = copies.get(index) ?? new Map(shards[index]);
      copies.set(index, shard);
      shards[index] = shard;
      size -= shard.size;
      if (value === undefined) shard.delete(key);
      else shard.set(key, value);
      size += shard.size;
    }
    return copies.size > 0 ? new ShardedMap(shards, size) : this;
  }

  get(key: string): V | undefined {
    return this.shards[shardOf(key)]?.get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  forEach(visit: (value: V, key: string, map: ReadonlyMap<string, V>) => void): void {
    for (const shard of this.shards) shard?.forEach((value, key) => visit(value, key, this));
  }

  *entries(): MapIterator<[string, V]> {
    for (const shard of this.shards) if (shard) yield* shard.entries();
  }

  *keys(): MapIterator<string> {
    for (const shard of this.shards) if (shard) yield* shard.keys();
  }

  *values(): MapIterator<V> {
    for (const shard of this.shards) if (shard) yield* shard.values();
  }

  [Symbol.iterator](): MapIterator<[string, V]> {
    return this.entries();
  }
}
