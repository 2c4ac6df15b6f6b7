import type { RecordingFiles } from '@/services/recordings/cached-recordings';

const CACHE_NAME = 'recordings';

const objectUrls = new Map<string, string>();

/** Keeps recordings in the browser's Cache Storage, since expo-file-system has no web implementation. */
export const browserFiles: RecordingFiles = {
  async findUri(url) {
    const response = await caches.match(url, { cacheName: CACHE_NAME });
    return response && getObjectUrl(url, response);
  },
  async download(url, signal) {
    const response = await fetch(url, { signal });
    if (!response.ok) {
      throw new Error(`"${url}" answered with status ${response.status}`);
    }
    await (await caches.open(CACHE_NAME)).put(url, response.clone());
    return getObjectUrl(url, response);
  },
};

async function getObjectUrl(url: string, response: Response): Promise<string> {
  const objectUrl = objectUrls.get(url) ?? URL.createObjectURL(await response.blob());
  objectUrls.set(url, objectUrl);
  return objectUrl;
}
