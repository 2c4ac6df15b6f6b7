import type { Page } from 'playwright-core';

import { getLevelPartition, VERSION_COLLECTION, VERSION_DOCUMENT_ID } from '@/domain/content/publication';
import { BUNDLED_VERSION } from '@/services/bundled-content';

import { encodeDocument } from './routed-account';

/** Makes the app download a publication that keeps only `keptRecords` of level 1 in `collection`. */
export async function publishRemoval(
  page: Page,
  collection: 'words' | 'units',
  keptRecords: readonly { id: string }[],
): Promise<void> {
  const partition = getLevelPartition(1);
  const index = { [collection]: keptRecords.map(({ id }) => [id, 1, 0]) };
  const version = { revision: 2, snapshotRevisions: { [BUNDLED_VERSION]: 1 }, indexRevisions: { [partition]: 2 } };
  const json = [
    { document: encodeDocument(`${VERSION_COLLECTION}/${VERSION_DOCUMENT_ID}`, version) },
    { document: encodeDocument(`${VERSION_COLLECTION}/${partition}`, { json: JSON.stringify(index) }) },
  ];
  await page.route(/documents:runQuery/, (route) => route.fulfill({ json }));
  // A return to the foreground starts a content check.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
