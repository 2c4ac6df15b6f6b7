import { chunk, uniq } from 'es-toolkit';

import type { RecordingService } from './recording-service';

export type RecordingFiles = {
  /** Returns the local URI of the recording at `url`, or undefined when it is not cached. */
  findUri: (url: string) => Promise<string | undefined>;
  /** Caches the recording and returns its local URI. A failed download caches nothing. */
  download: (url: string, signal: AbortSignal) => Promise<string>;
};

const CONCURRENT_DOWNLOAD_COUNT = 4;
const DOWNLOAD_TIMEOUT_MS = 15_000;

/** Plays only local files, so that a recording that has played once also plays offline. */
export function createCachedRecordings(files: RecordingFiles, playFile: RecordingService['play']): RecordingService {
  const pendingUris = new Map<string, Promise<string>>();

  async function findOrDownload(url: string): Promise<string> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      return (await files.findUri(url)) ?? (await files.download(url, controller.signal));
    } finally {
      clearTimeout(timer);
      pendingUris.delete(url);
    }
  }

  /** Callers share a download, since two would write the same file. */
  function getUri(url: string): Promise<string> {
    const uri = pendingUris.get(url) ?? findOrDownload(url);
    pendingUris.set(url, uri);
    return uri;
  }

  return {
    async play(url, rate, signal) {
      const uri = await getUri(url);
      if (!signal.aborted) {
        await playFile(uri, rate, signal);
      }
    },
    async cache(urls, signal) {
      for (const batchUrls of chunk(uniq(urls), CONCURRENT_DOWNLOAD_COUNT)) {
        if (signal.aborted) {
          return;
        }
        const results = await Promise.allSettled(batchUrls.map(getUri));
        if (results.every(({ status }) => status === 'rejected')) {
          console.warn(`Stopped caching recordings: none of ${batchUrls.join(', ')} could be downloaded`);
          return;
        }
      }
    },
  };
}
