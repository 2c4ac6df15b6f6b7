import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { RecordingFiles } from './cached-recordings';

const EXTENSION_PATTERN = /\.(mp3|m4a|aac|wav)(?=$|[?#])/i;

/** Keeps recordings in the cache directory, which backups leave out. The next launch refills what the system evicts. */
export const deviceFiles: RecordingFiles = {
  async findUri(url) {
    const file = await getFile(url);
    return file.exists ? file.uri : undefined;
  },
  async download(url, signal) {
    const file = await getFile(url);
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    // Android leaves a partial file behind when a download fails.
    const partialFile = new File(file.parentDirectory, `${file.name}.partial`);
    const downloadedFile = await File.downloadFileAsync(url, partialFile, { idempotent: true, signal });
    await downloadedFile.move(file);
    return file.uri;
  },
};

async function getFile(url: string): Promise<File> {
  // iOS chooses the decoder of a local file by its extension.
  const extension = EXTENSION_PATTERN.exec(url)?.[0] ?? '.mp3';
  return new File(
    Paths.cache,
    'recordings',
    `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, url)}${extension}`,
  );
}
