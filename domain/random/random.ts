/** Returns a number in [0, 1). */
export type Random = () => number;

const HASH_MULTIPLIER = 31;
const LEHMER_MULTIPLIER = 48_271;
const LEHMER_MODULUS = 2_147_483_647;

/** Storage shards are assigned by this hash, so changing it requires a storage migration. */
export function hashString(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % LEHMER_MODULUS;
  }
  return hash;
}

/** Creates a Lehmer generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let state = hashString(seed) || 1;
  return () => {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  };
}

export function shuffle<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(Math.floor(random() * (shuffledItems.length + 1)), 0, item);
  }
  return shuffledItems;
}
