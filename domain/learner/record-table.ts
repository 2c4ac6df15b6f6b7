import { hashString } from '@/domain/random/random';

export function getShardIndex(id: string, shardCount: number): number {
  return hashString(id) % shardCount;
}

/** An immutable set of records by id. A change copies one shard, so its cost barely grows with the table. */
export class RecordTable<Item extends { id: string }> {
  private cachedItems: Item[] | undefined;

  private constructor(private readonly shards: ReadonlyMap<string, Item>[]) {}

  /** `shards[index]` must hold the items whose `getShardIndex` is `index`. */
  static fromShards<Item extends { id: string }>(shards: Item[][]): RecordTable<Item> {
    return new RecordTable(shards.map((items) => new Map(items.map((item) => [item.id, item]))));
  }

  get(id: string): Item | undefined {
    return this.shards[getShardIndex(id, this.shards.length)]?.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  getAll(): readonly Item[] {
    this.cachedItems ??= this.shards.flatMap((shard) => Array.from(shard.values()));
    return this.cachedItems;
  }

  /** Returns a table in which `items` are added or replace those with the same id. */
  withItems(items: readonly Item[]): RecordTable<Item> {
    const changedShards = new Map<number, Map<string, Item>>();
    for (const item of items) {
      const shardIndex = getShardIndex(item.id, this.shards.length);
      const shard = changedShards.get(shardIndex) ?? new Map(this.shards[shardIndex]);
      changedShards.set(shardIndex, shard.set(item.id, item));
    }
    return new RecordTable(this.shards.map((shard, shardIndex) => changedShards.get(shardIndex) ?? shard));
  }
}
