import { attempt, range } from 'es-toolkit';
import { z } from 'zod';

import { contentChangesSchema, type ContentChanges } from '@/domain/content/content-changes';
import { hashString } from '@/domain/random/random';
import type { KeyValueStorage } from '@/services/storage';
import { STORAGE_PREFIX } from '@/stores/persistence/storage-keys';

const CHUNK_LIST_KEY = `${STORAGE_PREFIX}content/chunkKeys`;
const CHUNK_KEY_PREFIX = `${STORAGE_PREFIX}content/chunks/`;

/** A UTF-16 code unit takes at most 3 bytes, so a value stays under 500 KB. */
const CHUNK_LENGTH = 160_000;

/** Returns undefined when nothing valid is stored; the changes are then downloaded again. */
export async function loadChanges(storage: KeyValueStorage): Promise<ContentChanges | undefined> {
  const chunkKeys = parseJson(await storage.getItem(CHUNK_LIST_KEY), z.array(z.string()));
  if (!chunkKeys) {
    return undefined;
  }
  const chunksByKey = new Map(await storage.multiGet(chunkKeys));
  return parseJson(chunkKeys.map((key) => chunksByKey.get(key)).join(''), contentChangesSchema);
}

/** Writes new chunks beside the old ones and then switches the list, so an interrupted save keeps the old changes. */
export async function saveChanges(storage: KeyValueStorage, changes: ContentChanges): Promise<void> {
  const text = escapeSurrogates(JSON.stringify(changes));
  const entries = range(0, text.length, CHUNK_LENGTH).map((offset): [string, string] => {
    const chunk = text.slice(offset, offset + CHUNK_LENGTH);
    return [`${CHUNK_KEY_PREFIX}${offset}-${hashString(chunk)}`, chunk];
  });
  const chunkKeys = entries.map(([key]) => key);
  await storage.multiSet(entries);
  await storage.setItem(CHUNK_LIST_KEY, JSON.stringify(chunkKeys));
  const staleKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(CHUNK_KEY_PREFIX) && !chunkKeys.includes(key),
  );
  if (staleKeys.length > 0) {
    await storage.multiRemove(staleKeys);
  }
}

/** Half a surrogate pair at the end of a chunk would not survive the conversion to UTF-8. */
function escapeSurrogates(json: string): string {
  return json.replace(/[\ud800-\udfff]/g, (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16)}`);
}

function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (text === null) {
    return undefined;
  }
  const [error, value] = attempt(() => schema.parse(JSON.parse(text)));
  if (error) {
    console.warn('Stored content changes are invalid', error);
  }
  return value ?? undefined;
}
