import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import { hashString } from '@/domain/random/random';
import type { KeyValueStorage } from '@/services/storage';

const INVALID_COPY_MARK = '.invalid-';

/** Lists the keys that start with `prefix`, without the copies of invalid values. */
export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix) && !key.includes(INVALID_COPY_MARK)).sort();
}

/** Reads one value, or undefined when it is missing or invalid. An invalid value is set aside. */
export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItem(key);
  if (text === null) {
    return undefined;
  }
  const result = schema.safeParse(parseJson(text));
  if (!result.success) {
    await setAside(storage, key, text);
  }
  return result.data;
}

/** Reads one list per key. A list with an invalid record is set aside whole, and its valid records are returned. */
export async function readLists<Item>(
  storage: KeyValueStorage,
  keys: string[],
  schema: z.ZodType<Item>,
): Promise<Item[][]> {
  const textsByKey = new Map(await storage.multiGet(keys));
  const lists: Item[][] = [];
  for (const key of keys) {
    const text = textsByKey.get(key) ?? '[]';
    const json = parseJson(text);
    const values: unknown[] = Array.isArray(json) ? json : [json];
    const items = values.map((value) => schema.safeParse(value).data).filter((item) => item !== undefined);
    if (items.length < values.length) {
      await setAside(storage, key, text);
    }
    lists.push(items);
  }
  return lists;
}

function parseJson(text: string): unknown {
  const [error, json] = attempt<unknown, Error>(() => JSON.parse(text));
  return error ?? json;
}

/** Keeps a copy that later writes to `key` cannot overwrite. */
async function setAside(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  const copyKey = `${key}${INVALID_COPY_MARK}${hashString(text)}`;
  console.warn(`Stored value "${key}" is invalid; keeping a copy as "${copyKey}"`);
  await storage.setItem(copyKey, text);
}
